import {
  adherenceThisWeek,
  ASSISTANT_LIMITS,
  currentMedicines,
  figuresThisWeek,
  isPaused,
  missedThisWeek,
  scheduleOfMedicine,
  timingOf,
  upcomingDoses,
  visitTopics,
  WEEK_MEASURES,
  type AnswerSource,
  type Dose,
  type Instant,
  type MeasureFigures,
  type Medicine,
  type RecordQuestion,
  type UnitChoices,
} from '@daykeel/domain';
import { createMeasureText } from '../../i18n/measure-text';
import { createMedicineText, dotted } from '../../i18n/medicine-text';
import type { Wording } from '../../i18n/wording';

type Part = string | false;

export const BULLET = '•';

const MISSED_LISTED = 8;

const paragraphs = (...parts: Part[]) => parts.filter(Boolean).join('\n\n');
const bullets = (items: Part[]) => items.filter(Boolean).map(item => `${BULLET} ${item}`);
const listed = (heading: string, items: Part[]) =>
  items.length > 0 && [heading, ...bullets(items)].join('\n');

/** Puts what the records say at `now` into the patient's language and units. */
export function createAnswerText(
  wording: Wording,
  units: UnitChoices,
  source: AnswerSource,
  now: Instant,
) {
  const { format, i18n } = wording;
  const t = i18n.getFixedT(null, 'assistant', 'answers');
  const measureText = createMeasureText(wording, units);
  const medicineText = createMedicineText(wording);
  const counted = (count: number) => ({ count, number: format.number(count) });

  const doseLine = (dose: Dose) =>
    dotted(format.moment(dose.dueAt, source.doses.zone, now), dose.name, medicineText.dosage(dose));

  const figuresList = ({ type, average, lowest, highest, above, below }: MeasureFigures) =>
    listed(t('readings', { measure: measureText.name(type), ...counted(average.count) }), [
      t('average', { value: measureText.full({ type, ...average }) }),
      average.count > 1 &&
        t('spread', {
          lowest: measureText.value({ type, ...lowest }),
          highest: measureText.value({ type, ...highest }),
        }),
      above > 0 && t('above', { number: format.number(above) }),
      below > 0 && t('below', { number: format.number(below) }),
      above + below === 0 && t('allInRange'),
    ]);

  function medicineLine(medicine: Medicine): string {
    const schedule = scheduleOfMedicine(source.doses.schedules, medicine.id);
    return dotted(
      medicine.name,
      medicine.strength,
      schedule && medicineText.schedule(timingOf(schedule), medicine),
      schedule && isPaused(schedule) && t('paused'),
    );
  }

  const answers: Record<RecordQuestion, () => Part[]> = {
    nextDose() {
      const { due, next } = upcomingDoses(source, now);
      if (due.length + next.length === 0) return [t('noNext')];
      return [listed(t('dueNow'), due.map(doseLine)), listed(t('next'), next.map(doseLine))];
    },
    missed() {
      const missed = missedThisWeek(source, now);
      const { skipped } = adherenceThisWeek(source, now);
      const skips = skipped > 0 && t('skipped', { count: skipped });
      if (missed.length === 0) return [t('noneMissed'), skips];
      const earlier = missed.length - MISSED_LISTED;
      const list = listed(t('missed', { count: missed.length }), [
        ...missed.slice(0, MISSED_LISTED).map(doseLine),
        earlier > 0 && t('more', { count: earlier }),
      ]);
      return [list, t('missedAdvice'), skips];
    },
    figures() {
      const known = figuresThisWeek(source, now);
      const lists = WEEK_MEASURES.map(type => {
        const figures = known.find(measure => measure.type === type);
        return figures
          ? figuresList(figures)
          : t('noReadings', { measure: measureText.name(type) });
      });
      return [t('week'), ...lists];
    },
    visit() {
      const { outOfRange, notTaken, runningLow } = visitTopics(source, now);
      const topics = paragraphs(
        ...outOfRange.map(figuresList),
        listed(t('medicines'), [
          ...notTaken.map(({ medicine, adherence: { taken, due } }) =>
            t('notTaken', { medicine: medicine.name, taken: format.number(taken), count: due }),
          ),
          ...runningLow.map(({ name }) => t('runningLow', { medicine: name })),
        ]),
      );
      return [t(topics ? 'visit' : 'nothingStandsOut'), topics, t('visitAdvice')];
    },
  };

  return {
    answer: (question: RecordQuestion) => paragraphs(...answers[question](), t('framing')),

    /** The medicines and recent figures that the model gets, once the patient allows it. */
    summary(): string {
      const { percent } = adherenceThisWeek(source, now);
      const medicines = currentMedicines(source, now).map(medicineLine);
      return paragraphs(
        ...answers.figures(),
        percent !== null && t('adherence', { percent: format.percent(percent) }),
        listed(t('medicines'), medicines) || t('noMedicines'),
      ).slice(0, ASSISTANT_LIMITS.recordsLength);
    },
  };
}

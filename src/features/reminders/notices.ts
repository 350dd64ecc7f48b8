import {
  HOUR,
  isMedicineDose,
  lastTakenWarning,
  MISSED_AFTER,
  type Dose,
  type DoseReminder,
  type DoseSource,
  type Instant,
  type RefillReminder,
  type Reminder,
  type Zone,
} from '@daykeel/domain';
import { createMedicineText, dotted } from '../../i18n/medicine-text';
import type { Wording } from '../../i18n/wording';
import type { ButtonSet, TimedNotice } from '../../platform/reminders';

export const TODAY_LINK = 'daykeel://today';

/** Within this, a time of day alone cannot be misread. */
const RECENT = 18 * HOUR;

type Words = Pick<TimedNotice, 'title' | 'body'>;

interface NoticeContext {
  wording: Wording;
  source: DoseSource;
  now: Instant;
  deviceZone: Zone;
  showNames: boolean;
}

/** What a reminder's buttons answer: its medicines or, if it has none, its tasks. */
export function leadingDoses(doses: Dose[]): Dose[] {
  const medicines = doses.filter(isMedicineDose);
  return medicines.length > 0 ? medicines : doses;
}

function buttonsFor({ doses, varies }: DoseReminder): ButtonSet {
  const { length } = doses.filter(isMedicineDose);
  if (length === 0) return 'task';
  return length === 1 && !varies ? 'medicine' : 'medicines';
}

function linkFor({ doses: [first, ...others], varies }: DoseReminder): string {
  const type = others.length === 0 && !varies && first?.schedule.readingType;
  return type ? `daykeel://log/${type}` : TODAY_LINK;
}

/** Puts planned reminders into words. */
export function createNoticeWriter({ wording, source, now, deviceZone, showNames }: NoticeContext) {
  const { format } = wording;
  const t = wording.i18n.getFixedT(null, 'reminders', 'notification');
  const medicineText = createMedicineText(wording);
  const namesOf = (named: { name: string }[]) => format.list(named.map(({ name }) => name));

  function namelessTitle({ doses, varies }: DoseReminder): string {
    const [first, ...others] = leadingDoses(doses);
    if (first && others.length === 0 && !varies) return t(first.schedule.subjectType);
    if (!doses.some(isMedicineDose)) return t('tasks');
    return varies ? t('medicines') : t('medicineCount', { count: others.length + 1 });
  }

  function lastTaken(dose: Dose, at: Instant): string | undefined {
    const takenAt = lastTakenWarning(source, dose, now);
    if (takenAt === null) return undefined;
    const time =
      at - takenAt < RECENT
        ? format.timeAt(takenAt, deviceZone)
        : format.moment(takenAt, deviceZone, at);
    return t('lastTaken', { time });
  }

  function namedLines({ doses, at }: DoseReminder): string[] {
    return doses.map(dose => {
      const detail = dotted(
        medicineText.dosage(dose),
        dose.medicine?.instruction,
        lastTaken(dose, at),
      );
      if (doses.length === 1) return detail;
      return detail ? t('named', { name: dose.name, detail }) : dose.name;
    });
  }

  function namelessLines({ doses, at }: DoseReminder) {
    const count = doses.length - leadingDoses(doses).length;
    return [
      ...new Set(doses.map(dose => lastTaken(dose, at))),
      count > 0 && t('alsoTasks', { count }),
    ];
  }

  function wordsOf(reminder: DoseReminder, time: string): Words {
    const { kind, doses, varies } = reminder;
    if (kind === 'missed') return { title: t('missedTitle', { time }), body: t('missedBody') };
    const describe = showNames ? namedLines : namelessLines;
    const lines = [
      t(kind === 'due' ? 'dueAt' : 'stillOpen', { time }),
      ...(varies ? [] : describe(reminder)),
    ];
    return {
      title: showNames && !varies ? namesOf(leadingDoses(doses)) : namelessTitle(reminder),
      body: lines.filter(Boolean).join('\n'),
    };
  }

  // Translating costs more than planning, and most days say the same.
  const written = new Map<string, Words>();

  function doseNotice(reminder: DoseReminder) {
    const { kind, doses, varies, repeat, target } = reminder;
    const dueAt = Math.max(...doses.map(dose => dose.dueAt));
    const time = format.timeAt(dueAt, deviceZone);
    const facts = doses.map(dose => [
      dose.schedule.id,
      dose.amount,
      dose.unit,
      dose.strength,
      lastTakenWarning(source, dose, now),
    ]);
    const gist = [kind, time, varies, facts].join();
    const words = written.get(gist) ?? wordsOf(reminder, time);
    written.set(gist, words);
    if (kind === 'missed') return { ...words, link: 'daykeel://missed' };
    return {
      ...words,
      link: linkFor(reminder),
      buttons: buttonsFor(reminder),
      expiresAt: dueAt + MISSED_AFTER,
      repeat,
      target,
    };
  }

  const refillNotice = ({ medicines }: RefillReminder) => ({
    title: t('refillTitle'),
    body: showNames
      ? t('refillNamed', { names: namesOf(medicines) })
      : t('refillCount', { count: medicines.length }),
    link:
      medicines.length === 1 ? `daykeel://medicines/${medicines[0]?.id}` : 'daykeel://medicines',
  });

  return function noticeOf(reminder: Reminder): TimedNotice {
    const { id, at } = reminder;
    if (reminder.kind === 'reopen')
      return { id, at, title: t('reopenTitle'), body: t('reopenBody'), link: TODAY_LINK };
    return {
      id,
      at,
      ...(reminder.kind === 'refill' ? refillNotice(reminder) : doseNotice(reminder)),
    };
  };
}

import { HOUR, isMedicineDose, type Dose, type Instant, type Zone } from '@daykeel/domain';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { ActionButton } from '../../../components/ActionButton';
import { Column, Row } from '../../../components/Layout';
import { RoundButton } from '../../../components/RoundButton';
import { Text } from '../../../components/Text';
import { useMedicineText } from '../../../components/use-medicine-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { DoseStatusPill } from '../../medicines/components/DoseStatusPill';
import { phaseOf } from '../../medicines/dose-phase';
import { isFarOff, mainActionOf } from '../main-action';
import { originsOf } from '../time-groups';
import { LastTaken } from './LastTaken';
import { useMarking } from './Marking';
import { SubjectRow } from './SubjectRow';

/** After this, Undo is in the dose's sheet only, out of reach of a stray touch. */
const UNDO_AT_HAND = HOUR;

interface DoseProps {
  dose: Dose;
  zone: Zone;
  now: Instant;
}

/** How a screen reader names the dose in a button: "Metformin, 500 mg" and "20:00". */
function useSpokenDose({ dose, zone }: DoseProps) {
  return {
    what: useMedicineText().spokenName(dose),
    time: useFormat().timeAt(dose.dueAt, zone),
  };
}

function Buttons(props: DoseProps) {
  const { t } = useTranslation('today');
  const { dose, now } = props;
  const marking = useMarking();
  const spoken = useSpokenDose(props);
  const action = mainActionOf(dose, now);
  return (
    <>
      <ActionButton
        kind="plain"
        tone="quiet"
        label={t('skip')}
        aria-label={t('spoken.skip', spoken)}
        onPress={() => marking.skip(dose)}
      />
      <ActionButton
        kind={phaseOf(dose, now) === 'due' ? 'filled' : 'tinted'}
        label={t(action)}
        aria-label={t(`spoken.${action}`, spoken)}
        style={styles.grow}
        onPress={() => marking[action](dose)}
      />
    </>
  );
}

/** The answer takes the main button's place and ignores presses, so a double tap does no harm. */
function Answer(props: DoseProps) {
  const { t } = useTranslation('today');
  const { dose, zone, now } = props;
  const format = useFormat();
  const marking = useMarking();
  const spoken = useSpokenDose(props);
  const isFresh = dose.answer && now - Date.parse(dose.answer.updatedAt) < UNDO_AT_HAND;
  return (
    <Row gap="xs" align="flex-end" style={styles.answer}>
      {isFresh && (
        <RoundButton
          icon={Undo}
          label={t('spoken.undo', spoken)}
          onPress={() => marking.undo(dose)}
        />
      )}
      <Column accessible gap="xxs" align="flex-end" style={styles.answer}>
        <DoseStatusPill phase={phaseOf(dose, now)} task={!isMedicineDose(dose)} />
        {dose.status === 'taken' && dose.actedAt !== null && (
          <Text variant="caption" color="quiet">
            {format.timeAt(dose.actedAt, zone)}
          </Text>
        )}
      </Column>
    </Row>
  );
}

interface DoseRowProps extends DoseProps {
  /** When the medicine was last taken, if this dose would follow it unusually soon. */
  lastTakenAt?: Instant | null;
}

function PlainDoseRow({ lastTakenAt, ...props }: DoseRowProps) {
  const { dose, zone, now } = props;
  const text = useMedicineText();
  const marking = useMarking();
  const [warnedAt, setWarnedAt] = useState<Instant>();
  if (lastTakenAt && warnedAt !== now) setWarnedAt(now);
  return (
    <SubjectRow
      medicine={dose.medicine}
      schedule={dose.schedule}
      dosage={text.dosage(dose)}
      answered={Boolean(dose.answer)}
      footnote={lastTakenAt ? <LastTaken caution at={lastTakenAt} zone={zone} now={now} /> : null}
      keepsHeight={!lastTakenAt && warnedAt === now}
      onOpen={() => marking.open(dose)}
    >
      {dose.answer || isFarOff(dose, zone, now) ? <Answer {...props} /> : <Buttons {...props} />}
    </SubjectRow>
  );
}

const drawnFrom = ({ dose, zone, now, lastTakenAt }: DoseRowProps) => [
  zone,
  now,
  lastTakenAt,
  ...originsOf(dose),
];

export const DoseRow = memo(PlainDoseRow, (before, after) =>
  shallow(drawnFrom(before), drawnFrom(after)),
);

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, answer: { flexGrow: 1, flexShrink: 1 } });

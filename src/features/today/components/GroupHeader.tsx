import { isMedicineDose, type Instant, type Zone } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { useAttempt } from '../../../components/Snackbar';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import { usePorts } from '../../../services/services-context';
import { size, space } from '../../../theme';
import { DoseStatusPill } from '../../medicines/components/DoseStatusPill';
import { phaseOf } from '../../medicines/dose-phase';
import { useSnooze } from '../../reminders/hooks/use-snooze';
import { isFarOff, mainActionOf } from '../main-action';
import type { TimeGroup } from '../time-groups';
import { useMarking } from './Marking';
import { Steady } from './Steady';

interface GroupHeaderProps {
  group: TimeGroup;
  title: string;
  zone: Zone;
  now: Instant;
}

/** An open group's time and state, with Snooze and Take all. */
export function GroupHeader({ group: { doses, phase }, title, zone, now }: GroupHeaderProps) {
  const { t } = useTranslation('today');
  const { device } = usePorts();
  const { canSnooze, minutes, snooze, snoozedUntil } = useSnooze();
  const format = useFormat();
  const marking = useMarking();
  const attempt = useAttempt();

  const due = doses.filter(dose => phaseOf(dose, now) === 'due');
  const takeable = doses.filter(
    dose => !dose.answer && !isFarOff(dose, zone, now) && mainActionOf(dose, now) === 'take',
  );
  const wakesAt = due[0] && due.every(snoozedUntil) ? snoozedUntil(due[0]) : null;
  const snoozedText = (until: Instant) => t('snoozedTo', { time: format.timeAt(until, zone) });

  function state() {
    if (wakesAt) return <Pill label={snoozedText(wakesAt)} tone="action" />;
    if (phase === 'unasked')
      return (
        <Pill
          label={t(doses.some(isMedicineDose) ? 'alreadyTaken' : 'alreadyDone')}
          tone="action"
        />
      );
    return (phase === 'due' || phase === 'missed') && <DoseStatusPill phase={phase} />;
  }

  return (
    <Steady hold={wakesAt !== null || doses.some(({ answer }) => answer)} style={styles.header}>
      <Row wrap style={styles.part}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {state()}
      </Row>
      <Row wrap gap="xxs" style={[styles.part, styles.buttons]}>
        {canSnooze && due.length > 0 && !wakesAt && (
          <ActionButton
            kind="plain"
            tone="quiet"
            height="compact"
            label={t('snooze')}
            aria-label={t('spoken.snooze', { time: title, duration: format.duration(minutes) })}
            onPress={() => attempt(() => device.announce(snoozedText(snooze(due))))}
          />
        )}
        {takeable.length > 1 && (
          <ActionButton
            kind="plain"
            height="compact"
            label={t('takeAll')}
            aria-label={t('spoken.takeAll', { time: title })}
            onPress={() => marking.takeAll(takeable)}
          />
        )}
      </Row>
    </Steady>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-start',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  part: { maxWidth: '100%', minHeight: size.touch, alignContent: 'center' },
  buttons: { marginHorizontal: -space.sm, minHeight: 0 },
});

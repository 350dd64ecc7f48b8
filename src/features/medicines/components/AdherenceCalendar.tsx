import {
  adherenceByDay,
  dosesOnDates,
  localDateOf,
  shiftMonths,
  type Adherence,
  type DoseSource,
  type LocalDate,
} from '@daykeel/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Layout';
import { MonthGrid } from '../../../components/MonthGrid';
import { Pager } from '../../../components/Pager';
import { Panel } from '../../../components/Panel';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useNow } from '../../../services/use-now';
import { size, space } from '../../../theme';
import { ringOf, RINGS } from '../day-ring';
import { monthEndOf } from '../month-end';

interface AdherenceCalendarProps {
  source: DoseSource;
  /** The month's first day. */
  month: LocalDate;
  selected: LocalDate | undefined;
  /** Days without a scheduled dose can be picked too. */
  anyDay?: boolean;
  onMonth(month: LocalDate): void;
  onPick(date: LocalDate): void;
}

/** A month in which each day's ring shows how many of its doses were taken. */
export function AdherenceCalendar({
  source,
  month,
  selected,
  anyDay,
  onMonth,
  onPick,
}: AdherenceCalendarProps) {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const now = useNow();
  const days = useMemo(
    () => adherenceByDay(dosesOnDates(source, month, monthEndOf(month), now)),
    [source, month, now],
  );

  function describe(day: Adherence | undefined): string {
    if (!day) return t('detail.nothingDue');
    if (day.due === 0) return t('detail.planned', { count: day.pending });
    return t('detail.takenOf', {
      taken: format.number(day.taken),
      total: format.number(day.due + day.pending),
    });
  }

  function markOf(date: LocalDate) {
    const day = days.get(date);
    return day || anyDay ? { ...ringOf(day), label: describe(day) } : undefined;
  }

  return (
    <Panel gap="sm" style={{ paddingTop: space.sm }}>
      <Pager
        title={format.date(month, 'month')}
        previousLabel={t('calendar.previous')}
        nextLabel={t('calendar.next')}
        onStep={step => onMonth(shiftMonths(month, step))}
      />
      <MonthGrid
        month={month}
        today={localDateOf(now, source.zone)}
        selected={selected}
        markOf={markOf}
        onPick={onPick}
      />
      <Row wrap aria-hidden justify="center" style={{ columnGap: space.lg }}>
        {(['all', 'some', 'none'] as const).map(kind => (
          <Row key={kind} gap="xs">
            <ProgressRing {...RINGS[kind]} diameter={size.iconSmall} thickness={size.ring} />
            <Text variant="axis" weight="Regular" color="quiet">
              {t(`calendar.${kind}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Panel>
  );
}

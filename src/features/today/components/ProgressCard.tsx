import {
  adherenceByDay,
  adherenceOf,
  datesBetween,
  dosesOnDates,
  localDateOf,
  monthStartOf,
  shiftDays,
  type Adherence,
  type DoseSource,
  type Instant,
  type LocalDate,
} from '@daykeel/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Glyph } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { Panel } from '../../../components/Panel';
import { ProgressRing } from '../../../components/ProgressRing';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import { size, space, useLook } from '../../../theme';
import { AdherenceCalendar } from '../../medicines/components/AdherenceCalendar';
import { ringOf, type Ring } from '../../medicines/day-ring';
import { DoseGauge } from './DoseGauge';

const RING_DIAMETER = 21;
const STRIP_WIDTH = 7 * (RING_DIAMETER + 1);

interface ProgressCardProps {
  source: DoseSource;
  /** The day on show, and its doses. */
  date: LocalDate;
  progress: Adherence;
  now: Instant;
  onPick(date: LocalDate): void;
}

const StripDay = memo(function StripDay({
  date,
  shown,
  ...ring
}: Ring & { date: LocalDate; shown: boolean }) {
  return (
    <Column gap="xs" align="center">
      <ProgressRing {...ring} diameter={RING_DIAMETER} />
      <Text variant="axis" weight={shown ? 'Bold' : 'Regular'} color={shown ? 'text' : 'quiet'}>
        {useFormat().date(date, 'weekdayNarrow')}
      </Text>
    </Column>
  );
});

/** The day's gauge beside the last week's rings, which open a calendar of other days. */
export function ProgressCard({ source, date, progress, now, onPick }: ProgressCardProps) {
  const { t } = useTranslation('today');
  const { textScale, font } = useLook();
  const format = useFormat();
  const [month, setMonth] = useState<LocalDate | null>(null);
  const today = localDateOf(now, source.zone);
  const firstDay = shiftDays(today, -6);
  const week = dosesOnDates(source, firstDay, today, now);
  const days = adherenceByDay(week);
  const { percent } = adherenceOf(week);
  const figure = percent === null ? '—' : format.percent(percent);

  return (
    <Panel style={styles.card}>
      <DoseGauge taken={progress.taken} total={progress.due + progress.pending} />
      <Tappable
        aria-label={t('week.open', { percent: figure })}
        style={[styles.strip, { flexBasis: STRIP_WIDTH * Math.max(1, textScale) }]}
        onPress={() => setMonth(monthStartOf(date))}
      >
        <Row gap="xs">
          <Text variant="subtitle" color="quiet">
            {t('week.title')}
          </Text>
          <Glyph icon={CalendarDays} color="action" size={size.iconSmall} />
          <Column align="flex-end" style={[styles.figure, { minWidth: font('bar').fontSize * 3 }]}>
            <Text variant="bar">{figure}</Text>
          </Column>
        </Row>
        <Row justify="space-between" style={styles.days}>
          {datesBetween(firstDay, today).map(day => (
            <StripDay key={day} date={day} shown={day === date} {...ringOf(days.get(day))} />
          ))}
        </Row>
      </Tappable>
      {month !== null && (
        <Sheet title={t('day.choose')} onClose={() => setMonth(null)}>
          <AdherenceCalendar
            anyDay
            source={source}
            month={month}
            selected={date}
            onMonth={setMonth}
            onPick={picked => {
              setMonth(null);
              onPick(picked);
            }}
          />
        </Sheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  strip: { flexGrow: 1, flexShrink: 1, gap: space.sm },
  figure: { flexGrow: 1 },
  days: { gap: 0 },
});

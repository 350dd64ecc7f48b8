import {
  datesBetween,
  monthStartOf,
  shiftDays,
  shiftMonths,
  weekStartOf,
  type LocalDate,
} from '@daykeel/domain';
import { View } from 'react-native';
import { useFormat, useWording } from '../i18n/WordingProvider';
import { radius, size, space, themedStyles } from '../theme';
import { usePanelRoom } from './Panel';
import { ProgressRing, type ProgressRingProps } from './ProgressRing';
import { Tappable } from './Tappable';
import { Text } from './Text';

const RING = { diameter: 34, thickness: 3 };

export interface DayMark extends Pick<ProgressRingProps, 'share' | 'color' | 'tint' | 'broken'> {
  /** What a screen reader says after the date. */
  label: string;
}

interface MonthGridProps {
  /** Any date in the month. */
  month: LocalDate;
  today: LocalDate;
  selected?: LocalDate;
  /** A day without a mark has no ring and cannot be picked. */
  markOf(date: LocalDate): DayMark | undefined;
  onPick?(date: LocalDate): void;
}

function weeksOf(month: LocalDate, firstWeekday: number): LocalDate[][] {
  const nextMonth = shiftMonths(month, 1);
  const weeks = [];
  for (let day = weekStartOf(month, firstWeekday); day < nextMonth; day = shiftDays(day, 7)) {
    weeks.push(datesBetween(day, shiftDays(day, 6)));
  }
  return weeks;
}

/** A month's calendar with a ring round each day. It belongs inside a `Panel`. */
export function MonthGrid({ month, ...days }: MonthGridProps) {
  const styles = useStyles();
  const { format, choices } = useWording();
  const room = usePanelRoom(7 * size.touch);
  const first = monthStartOf(month);
  const weeks = weeksOf(first, choices.firstWeekday);
  return (
    <View style={room}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(date => (
          <Text key={date} variant="axis" color="quiet" centered style={styles.weekday}>
            {format.date(date, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date =>
            monthStartOf(date) === first ? (
              <DayCell key={date} date={date} {...days} />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

function DayCell({
  date,
  today,
  selected,
  markOf,
  onPick,
}: Omit<MonthGridProps, 'month'> & { date: LocalDate }) {
  const styles = useStyles();
  const format = useFormat();
  const mark = markOf(date);
  const plainColor = mark ? 'text' : 'quiet';
  const number = (
    <Text
      variant="subtitle"
      weight={date === today ? 'Bold' : 'Medium'}
      color={date === today ? 'action' : plainColor}
    >
      {format.number(Number(date.slice(-2)))}
    </Text>
  );
  if (!mark) {
    return (
      <View aria-hidden style={styles.cell}>
        {number}
      </View>
    );
  }
  const { label, ...ring } = mark;
  const cell = {
    'aria-label': format.together([format.date(date, 'long'), label]),
    style: [styles.cell, date === selected && styles.selected],
    children: (
      <ProgressRing {...RING} {...ring}>
        {number}
      </ProgressRing>
    ),
  };
  return onPick ? (
    <Tappable {...cell} onPress={() => onPick(date)} />
  ) : (
    <View accessible role="img" {...cell} />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: space.xs },
  cell: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.actionTint },
}));

import { localDateOf, type LocalDate, type ReadingType } from '@daykeel/domain';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useReducer, useState, type ReactElement } from 'react';
import { MEASURE_ORDER } from '../../../components/measures';
import { useListPadding } from '../../../components/Page';
import { useCoverableList } from '../../../components/use-coverable-list';
import { useStack } from '../../../navigation/screen-types';
import { useRecords } from '../../../services/records/use-records';
import { useNow } from '../../../services/use-now';
import { daysToFill, historyReader, historyRows, type HistoryRow } from '../history';
import { useRanges } from '../hooks/use-ranges';
import { HistoryItem } from './HistoryItem';

/** About two screens. A day with a sensor and a watch is half of that, and costly to read. */
const FIRST_ROWS = 20;
const DAYS_A_PAGE = 6;

function toggled(keys: ReadonlySet<string>, key: string): ReadonlySet<string> {
  const next = new Set(keys);
  return next.delete(key) ? next : next.add(key);
}

interface HistoryListProps {
  /** Every type, if absent. */
  type?: ReadingType;
  lastDate?: LocalDate;
  empty: ReactElement;
}

/** Readings by day, newest first. Earlier days are read as the list nears them. */
export function HistoryList({ type, lastDate, empty }: HistoryListProps) {
  const padding = useListPadding();
  const stack = useStack();
  const ranges = useRanges();
  const records = useRecords('reading', 'zone_change');
  const zone = records.zone();
  const today = localDateOf(useNow(), zone);
  const [opened, toggle] = useReducer(toggled, new Set<string>());

  const readDays = useMemo(
    () => historyReader(records, type ? [type] : MEASURE_ORDER, lastDate),
    [records, type, lastDate],
  );
  const [dayCount, setDayCount] = useState(() => daysToFill(readDays, FIRST_ROWS));
  const days = useMemo(() => readDays(dayCount), [readDays, dayCount]);
  const rows = useMemo(() => historyRows(days, opened), [days, opened]);
  const list = useCoverableList(rows);
  const renderRow = useCallback(
    ({ item }: { item: HistoryRow }) => (
      <HistoryItem
        row={item}
        ranges={ranges}
        zone={zone}
        today={today}
        named={!type}
        onToggle={toggle}
      />
    ),
    [ranges, zone, today, type],
  );
  if (rows.length === 0) return empty;

  return (
    <FlashList
      {...list}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => stack.isFocused() && setDayCount(days.length + DAYS_A_PAGE)}
    />
  );
}

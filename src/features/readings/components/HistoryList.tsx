import { localDateOf, type LocalDate, type ReadingType } from '@daykeel/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { GroupedRow } from '../../../components/GroupedRow';
import { MEASURE_ORDER } from '../../../components/measures';
import { useListPadding } from '../../../components/Page';
import { ReadingRow } from '../../../components/ReadingRow';
import { Text } from '../../../components/Text';
import { useCoverableList } from '../../../components/use-coverable-list';
import { useFormat } from '../../../i18n/WordingProvider';
import { useStack } from '../../../navigation/screen-types';
import { useRecords } from '../../../services/records/use-records';
import { useNow } from '../../../services/use-now';
import { space } from '../../../theme';
import { historyReader, historyRows, type HistoryRow } from '../history';
import { useRanges } from '../hooks/use-ranges';
import { SampleBundle } from './SampleBundle';

const DAYS_A_PAGE = 12;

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
  const format = useFormat();
  const ranges = useRanges();
  const records = useRecords('reading', 'zone_change');
  const zone = records.zone();
  const today = localDateOf(useNow(), zone);
  const [dayCount, setDayCount] = useState(DAYS_A_PAGE);
  const [opened, setOpened] = useState<ReadonlySet<string>>(new Set());

  const readDays = useMemo(
    () => historyReader(records, type ? [type] : MEASURE_ORDER, lastDate),
    [records, type, lastDate],
  );
  const days = useMemo(() => readDays(dayCount), [readDays, dayCount]);
  const rows = useMemo(() => historyRows(days, opened), [days, opened]);
  const list = useCoverableList(rows);
  if (rows.length === 0) return empty;

  function toggle(key: string) {
    const next = new Set(opened);
    if (!next.delete(key)) next.add(key);
    setOpened(next);
  }

  function renderRow({ item: row }: { item: HistoryRow }) {
    if (row.kind === 'day') {
      return (
        <Text
          variant="section"
          role="heading"
          style={{ paddingTop: space.lg, paddingBottom: space.sm }}
        >
          {format.day(row.date, today)}
        </Text>
      );
    }
    return (
      <GroupedRow first={row.first} last={row.last}>
        {row.kind === 'bundle' ? (
          <SampleBundle
            series={row.series}
            ranges={ranges}
            zone={zone}
            open={row.open}
            onPress={() => toggle(row.key)}
          />
        ) : (
          <ReadingRow
            reading={row.reading}
            ranges={ranges}
            named={!type}
            when={format.timeAt(row.takenAt, zone)}
            onPress={() =>
              stack.navigate('ReadingDetail', {
                type: row.reading.type,
                takenAt: row.takenAt,
                id: row.reading.id,
              })
            }
          />
        )}
      </GroupedRow>
    );
  }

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

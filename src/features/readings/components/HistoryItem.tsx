import type { LocalDate, RangeTable, Zone } from '@daykeel/domain';
import { memo } from 'react';
import { GroupedRow } from '../../../components/GroupedRow';
import { ReadingRow } from '../../../components/ReadingRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useStack } from '../../../navigation/screen-types';
import { space } from '../../../theme';
import type { HistoryRow } from '../history';
import { SampleBundle } from './SampleBundle';

interface HistoryItemProps {
  row: HistoryRow;
  ranges: RangeTable;
  zone: Zone;
  today: LocalDate;
  named: boolean;
  onToggle(key: string): void;
}

export const HistoryItem = memo(function HistoryItem(props: HistoryItemProps) {
  const { row, ranges, zone, today, named, onToggle } = props;
  const stack = useStack();
  const format = useFormat();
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
          onPress={() => onToggle(row.key)}
        />
      ) : (
        <ReadingRow
          reading={row.reading}
          ranges={ranges}
          named={named}
          when={format.timeAt(row.takenAt, zone)}
          onPress={() => {
            const { type, id } = row.reading;
            stack.navigate('ReadingDetail', { type, id, takenAt: row.takenAt });
          }}
        />
      )}
    </GroupedRow>
  );
});

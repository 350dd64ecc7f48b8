import { medicineStops, valueStops, type Chart, type RangeTable } from '@daykeel/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { Column } from '../../../components/Layout';
import { RowGroup } from '../../../components/Panel';
import { SegmentSwitch } from '../../../components/SegmentSwitch';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { dotted } from '../../../i18n/medicine-text';
import { size, space, themedStyles } from '../../../theme';
import { useStopLink } from '../hooks/use-stop-link';
import { chartName } from '../words/figure-text';
import { describeFlags } from '../words/flag-text';
import { periodText } from '../words/period-text';
import { describeStop, type StopText } from '../words/stop-text';
import { useChartWords } from '../words/use-chart-words';

const ROWS_AT_A_TIME = 50;
const SUBJECTS = ['values', 'doses'] as const;

interface TableRowProps {
  text: StopText;
  ranges: RangeTable;
  onPress?: () => void;
}

function TableRow({ text, ranges, onPress }: TableRowProps) {
  const styles = useStyles();
  const flags = describeFlags(useChartWords(), text.judged, ranges);
  const cells = (
    <>
      <Column style={styles.cell}>
        <Text variant="label" tabular>
          {text.when}
        </Text>
        {text.about ? (
          <Text variant="caption" color="quiet">
            {dotted(text.about, text.note)}
          </Text>
        ) : null}
      </Column>
      <Column style={[styles.cell, styles.value]}>
        <Text variant="label" weight="SemiBold" tabular>
          {text.value}
        </Text>
        {text.extent || flags ? (
          <Text variant="caption" color={flags?.flagged ? 'danger' : 'quiet'}>
            {dotted(text.extent, flags?.text)}
          </Text>
        ) : null}
      </Column>
    </>
  );
  return onPress ? (
    <Tappable style={styles.row} onPress={onPress}>
      {cells}
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {cells}
    </View>
  );
}

/** Everything that the chart draws, as rows that a screen reader can step through. */
export function TableSheet({ chart, onClose }: { chart: Chart; onClose(): void }) {
  const words = useChartWords();
  const { t, zone } = words;
  const linkOf = useStopLink(chart.period.length);
  const [subject, setSubject] = useState<(typeof SUBJECTS)[number]>('values');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const doses = medicineStops({ ...chart, changes: [] });
  const stops = subject === 'doses' ? doses : valueStops(chart, zone, 'bars');
  const title = dotted(chartName(words, chart.type), periodText(words, chart.period));
  const thinned = chart.traces.some(
    ({ segments, figures }) =>
      segments.length > 0 && segments.flat().length < figures.average.count,
  );

  return (
    <Sheet title={title} onClose={onClose}>
      {doses.length > 0 && (
        <SegmentSwitch
          label={t('table.subject')}
          options={SUBJECTS.map(value => ({ value, label: t(`table.${value}`) }))}
          value={subject}
          onChange={setSubject}
        />
      )}
      {thinned && subject === 'values' && (
        <Text variant="caption" color="quiet">
          {t('table.thinned')}
        </Text>
      )}
      <RowGroup>
        {stops.slice(0, shown).map((stop, index) => {
          const text = describeStop(words, stop);
          const link = linkOf(text);
          const follow = () => {
            onClose();
            link?.open();
          };
          return (
            <TableRow key={index} text={text} ranges={chart.ranges} onPress={link && follow} />
          );
        })}
      </RowGroup>
      {stops.length > shown && (
        <ActionButton
          kind="tinted"
          label={t('table.more')}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles(({ largeText }) => ({
  row: {
    flexDirection: largeText ? 'column' : 'row',
    justifyContent: 'space-between',
    columnGap: space.md,
    minHeight: size.touch,
    paddingVertical: space.sm,
  },
  cell: { flexShrink: 1, justifyContent: 'center' },
  value: largeText ? {} : { alignItems: 'flex-end', flexShrink: 0, maxWidth: '55%' },
}));

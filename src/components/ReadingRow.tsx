import {
  flagOf,
  limitsFor,
  type Measurement,
  type RangeTable,
  type SampleDetail,
} from '@daykeel/domain';
import { StyleSheet, View } from 'react-native';
import { dotted } from '../i18n/medicine-text';
import { radius, size, space, useLook } from '../theme';
import { ReadingFlags } from './FlagPill';
import { Column, Row } from './Layout';
import { MeasureFigure } from './MeasureFigure';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useMeasureText } from './use-measure-text';

interface ReadingRowProps {
  reading: Measurement & SampleDetail;
  ranges: RangeTable;
  /** "Yesterday 19:40", or the time alone beneath a day's heading. */
  when: string;
  /** Names the measure, for a list of several kinds. */
  named?: boolean;
  onPress?: () => void;
}

/** One reading in a list. Its edge is green in range, red outside it and grey without one. */
export function ReadingRow({ reading, ranges, when, named, onPress }: ReadingRowProps) {
  const { colors } = useLook();
  const text = useMeasureText();
  const limits = limitsFor(reading, ranges);
  const judged = flagOf(reading, limits) === 'normal' ? colors.good : colors.danger;
  const facts = dotted(
    named && text.name(reading.type),
    when,
    reading.mealTag && text.mealTag(reading.mealTag),
    text.source(reading.source),
  );
  const content = (
    <>
      <View style={[styles.edge, { backgroundColor: limits ? judged : colors.outline }]} />
      <Column fill gap="xxs">
        <Row wrap gap="xs" justify="space-between">
          <MeasureFigure measurement={reading} />
          <ReadingFlags reading={reading} limits={limits} />
        </Row>
        <Text variant="caption" color="quiet">
          {facts}
        </Text>
        {reading.note ? (
          <Text variant="caption" numberOfLines={onPress && 2}>
            {reading.note}
          </Text>
        ) : null}
      </Column>
    </>
  );
  return onPress ? (
    <Tappable style={styles.row} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingVertical: space.md,
  },
  edge: { width: space.xs, alignSelf: 'stretch', borderRadius: radius.round },
});

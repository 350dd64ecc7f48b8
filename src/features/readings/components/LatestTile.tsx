import { isDailyTotal, limitsFor, localDateOf, type Reading } from '@daykeel/domain';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import { ReadingFlags } from '../../../components/FlagPill';
import { GlyphTile } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { MeasureFigure } from '../../../components/MeasureFigure';
import { MEASURES } from '../../../components/measures';
import { TappablePanel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { useMeasureText } from '../../../components/use-measure-text';
import { dotted } from '../../../i18n/medicine-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { useStack } from '../../../navigation/screen-types';
import { usePatientZone } from '../../../services/records/use-records';
import { useNow } from '../../../services/use-now';
import { space } from '../../../theme';
import { useRanges } from '../hooks/use-ranges';

function PlainLatestTile({ reading }: { reading: Reading }) {
  const { type } = reading;
  const stack = useStack();
  const format = useFormat();
  const text = useMeasureText();
  const zone = usePatientZone();
  const ranges = useRanges();
  const today = localDateOf(useNow(), zone);

  const takenAt = Date.parse(reading.takenAt);
  const date = localDateOf(takenAt, zone);
  const timed = date === today && !isDailyTotal(type);
  const when = timed ? format.timeAt(takenAt, zone) : format.day(date, today);

  return (
    <TappablePanel
      style={{ flexGrow: 1, gap: space.sm, padding: space.md }}
      onPress={() => stack.navigate('Home', { screen: 'Charts', params: { type, date } })}
    >
      <Row wrap justify="space-between" gap="xs">
        <GlyphTile {...MEASURES[type]} />
        <ReadingFlags reading={reading} limits={limitsFor(reading, ranges)} />
      </Row>
      <Column>
        <MeasureFigure measurement={reading} variant="heading" />
        <Text variant="caption" color="quiet">
          {dotted(text.name(type), when)}
        </Text>
      </Column>
    </TappablePanel>
  );
}

/** A measure's newest figure. It opens that measure's chart. */
export const LatestTile = memo(PlainLatestTile, (before, after) =>
  shallow(before.reading, after.reading),
);

import { effectiveRanges, type ReadingType, type SafeRange } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { Glyph, GlyphTile } from '../../../components/Glyph';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Column, Row } from '../../../components/Layout';
import { MEASURE_ORDER, MEASURES } from '../../../components/measures';
import { RowGroup } from '../../../components/Panel';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useMeasureText } from '../../../components/use-measure-text';
import { space, useLook } from '../../../theme';
import { useRangeOrigin } from '../hooks/use-range-origin';

interface SafeRangeListProps {
  ranges: readonly SafeRange[];
  /** With this, measures that have no range are listed too. */
  onEdit?(type: ReadingType): void;
}

/** The ranges in force, in the reader's own units, and who set each. */
export function SafeRangeList({ ranges, onEdit }: SafeRangeListProps) {
  const { t } = useTranslation('sharing');
  const { largeText } = useLook();
  const text = useMeasureText();
  const originOf = useRangeOrigin();
  const inForce = effectiveRanges(ranges);
  return (
    <RowGroup>
      {MEASURE_ORDER.filter(type => onEdit || inForce[type]).map(type => {
        const limits = inForce[type];
        const row = (
          <Row key={type} gap="md" style={{ paddingVertical: space.md }}>
            {!largeText && <GlyphTile {...MEASURES[type]} />}
            <Column fill gap="xxs">
              <Text>{text.name(type)}</Text>
              {limits && <Text variant="strong">{text.range(type, limits)}</Text>}
              <Text variant="caption" color="quiet">
                {limits ? originOf(ranges.find(range => range.type === type)) : t('ranges.none')}
              </Text>
            </Column>
            {onEdit && <Glyph icon={ChevronRight} color="quiet" directional />}
          </Row>
        );
        return onEdit ? (
          <Tappable key={type} onPress={() => onEdit(type)}>
            {row}
          </Tappable>
        ) : (
          row
        );
      })}
    </RowGroup>
  );
}

import {
  flagOf,
  limitsFor,
  stepsByDay,
  type RangeTable,
  type ReadingSeries,
  type Zone,
} from '@daykeel/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { Glyph, GlyphTile } from '../../../components/Glyph';
import { Column } from '../../../components/Layout';
import { MEASURES } from '../../../components/measures';
import { Pill } from '../../../components/Pill';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useMeasureText } from '../../../components/use-measure-text';
import { dotted } from '../../../i18n/medicine-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { space, useLook } from '../../../theme';

interface SampleBundleProps {
  series: ReadingSeries;
  ranges: RangeTable;
  zone: Zone;
  open: boolean;
  onPress(): void;
}

/** Sums up one day's watch or sensor samples, and shows or hides them. */
export function SampleBundle({ series, ranges, zone, open, onPress }: SampleBundleProps) {
  const { type, values, details } = series;
  const { t } = useTranslation('readings');
  const { largeText } = useLook();
  const text = useMeasureText();
  const format = useFormat();
  const counted = (count: number) => ({ count, number: format.number(count) });

  const figure =
    type === 'steps'
      ? text.full({ type, value1: stepsByDay(series, zone)[0]?.total ?? 0 })
      : text.range(type, {
          low: values.reduce((a, b) => Math.min(a, b)),
          high: values.reduce((a, b) => Math.max(a, b)),
        });
  const flagged = details.filter(({ value2, spanMinutes }, index) => {
    const sample = { type, value1: values[index]!, value2, spanMinutes };
    return flagOf(sample, limitsFor(sample, ranges)) !== 'normal';
  }).length;

  return (
    <Tappable
      aria-expanded={open}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingVertical: space.md,
      }}
      onPress={onPress}
    >
      {!largeText && <GlyphTile {...MEASURES[type]} />}
      <Column fill gap="xxs" align="flex-start">
        <Text variant="strong">{figure}</Text>
        <Text variant="caption" color="quiet">
          {dotted(text.name(type), t('history.samples', counted(values.length)))}
        </Text>
        {flagged > 0 && <Pill tone="danger" label={t('history.outOfRange', counted(flagged))} />}
      </Column>
      <Glyph icon={open ? ChevronUp : ChevronDown} color="quiet" />
    </Tappable>
  );
}

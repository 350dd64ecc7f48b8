import type { ReadingType } from '@daykeel/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { GlyphTile } from '../../../components/Glyph';
import { MEASURES } from '../../../components/measures';
import { RowGroup } from '../../../components/Panel';
import { SwitchRow } from '../../../components/SwitchRow';
import { useMeasureText } from '../../../components/use-measure-text';
import { space } from '../../../theme';

interface TypeSwitchesProps<Type> {
  offered: readonly Type[];
  chosen: readonly Type[];
  /** Switched on, but not allowed. */
  barred?: readonly Type[];
  onSwitch(type: Type, on: boolean): void;
}

const MeasureTile = memo(({ type }: { type: ReadingType }) => (
  <GlyphTile {...MEASURES[type]} size={space.xxl} />
));

export function TypeSwitches<Type extends ReadingType>({
  offered,
  chosen,
  barred,
  onSwitch,
}: TypeSwitchesProps<Type>) {
  const { t } = useTranslation('connections');
  const measure = useMeasureText();
  return (
    <RowGroup>
      {offered.map(type => (
        <SwitchRow
          key={type}
          leading={<MeasureTile type={type} />}
          title={measure.name(type)}
          detail={barred?.includes(type) ? t('health.barred') : undefined}
          on={chosen.includes(type)}
          onChange={on => onSwitch(type, on)}
        />
      ))}
    </RowGroup>
  );
}

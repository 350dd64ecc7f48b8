import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SeaGradient } from '../../../components/SeaGradient';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/WordingProvider';
import { space, useLook } from '../../../theme';

const RADIUS = 55;
const THICKNESS = 12;
const WIDTH = 2 * RADIUS + THICKNESS;
const HEIGHT = RADIUS + THICKNESS;
const ARC = `M${THICKNESS / 2} ${WIDTH / 2}a${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`;
const ARC_LENGTH = Math.PI * RADIUS;
const STROKE = { d: ARC, fill: 'none', strokeWidth: THICKNESS, strokeLinecap: 'round' } as const;

/** A half circle that fills as the day's doses are taken. It grows with the text inside it. */
export function DoseGauge({ taken, total }: { taken: number; total: number }) {
  const { t } = useTranslation('today');
  const format = useFormat();
  const { colors, textScale } = useLook();
  const gradient = useId();
  const scale = Math.min(Math.max(textScale, 1), 1.5);
  const counts = { taken: format.number(taken), total: format.number(total) };
  const figure = total === 0 ? format.number(0) : t('gauge.figure', counts);
  return (
    <View
      accessible
      role="img"
      aria-label={total === 0 ? t('noDoses') : t('takenOf', counts)}
      style={{ width: WIDTH * scale, paddingTop: (THICKNESS + space.lg) * scale }}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <SeaGradient id={gradient} />
          <Path {...STROKE} stroke={colors.line} />
          {taken > 0 && (
            <Path
              {...STROKE}
              stroke={`url(#${gradient})`}
              strokeDasharray={[(ARC_LENGTH * taken) / total, 2 * ARC_LENGTH]}
            />
          )}
        </Svg>
      </View>
      <Text variant={total > 9 ? 'bar' : 'heading'} weight="Bold" centered>
        {figure}
      </Text>
      <Text variant="axis" weight="Regular" color="quiet" centered>
        {t(total === 0 ? 'gauge.none' : 'gauge.caption')}
      </Text>
    </View>
  );
}

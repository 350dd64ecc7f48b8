import type { ChartStop } from '@daykeel/domain';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { radius, space, themedStyles, useLook } from '../../../theme';
import { DOT_RADIUS } from './Marks';
import type { PlotLayout } from './plot-layout';
import { PlotLayer } from './PlotPicture';

interface PlotCursorProps {
  stop: ChartStop;
  layout: PlotLayout;
  title: string;
  lines: string[];
}

/** A line through the touched stop, rings round its values, and a bubble on its roomier side. */
export function PlotCursor({ stop, layout, title, lines }: PlotCursorProps) {
  const styles = useStyles();
  const { colors } = useLook();
  const { frame, width } = layout;
  const x = frame.x(stop.at);
  const side =
    x < width / 2
      ? ({ start: x + space.md, end: space.xs, alignItems: 'flex-start' } as const)
      : ({ start: space.xs, end: width - x + space.md, alignItems: 'flex-end' } as const);
  return (
    <>
      <PlotLayer layout={layout}>
        <Path d={`M${x} ${frame.top}V${frame.bottom}`} stroke={colors.outline} />
        {stop.levels.map((level, index) => (
          <Circle
            key={index}
            cx={x}
            cy={frame.y(level)}
            r={2.25 * DOT_RADIUS}
            fill={colors.text}
            opacity={0.16}
          />
        ))}
      </PlotLayer>
      <View style={[styles.stage, side]}>
        <View testID="plot-bubble" aria-live="polite" style={styles.bubble}>
          <Text variant="subtitle" weight="Bold" color="onFill">
            {title}
          </Text>
          {lines.map(line => (
            <Text key={line} variant="subtitle" color="onFill">
              {line}
            </Text>
          ))}
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { position: 'absolute', top: -space.xs, pointerEvents: 'none' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
    backgroundColor: colors.text,
  },
}));

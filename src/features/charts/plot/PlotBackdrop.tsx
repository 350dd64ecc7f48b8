import { barPath, type Plot, type PlotFrame } from '@daykeel/domain';
import { useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useLook } from '../../../theme';

export const OPACITIES = { band: 0.11, faintBar: 0.35 } as const;
export const GOAL_DASHES = [5, 4];
const GRID_DASHES = [3, 4];

interface PlotBackdropProps {
  plot: Plot;
  frame: PlotFrame;
  ink: string;
}

/** What lies beneath the lines: the grid, the safe range, bars and the goal. */
export function PlotBackdrop({ plot, frame, ink }: PlotBackdropProps) {
  const { colors } = useLook();
  const gradient = useId();
  const rule = (value: number) => `M${frame.left} ${frame.y(value)}H${frame.right}`;
  const barsPath = (faint: boolean) =>
    plot.bars.flatMap(bar => (Boolean(bar.faint) === faint ? barPath(bar, frame) : [])).join('');
  return (
    <>
      <Path
        d={plot.values.ticks.map(rule).join('')}
        stroke={colors.line}
        strokeDasharray={GRID_DASHES}
      />
      {plot.values.ticks.length === 0 && (
        <Path
          d={barPath({ ...plot.axis, ...plot.values, kind: 'block' }, frame)}
          fill={colors.field}
        />
      )}
      {plot.bands.map(({ low, high }, index) => (
        <Rect
          key={index}
          testID="plot-band"
          x={frame.left}
          y={frame.y(high)}
          width={frame.right - frame.left}
          height={frame.y(low) - frame.y(high)}
          fill={colors.good}
          opacity={OPACITIES.band}
        />
      ))}
      {plot.bars.length > 0 && (
        <>
          <Defs>
            <LinearGradient id={gradient} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={ink} />
              <Stop offset="1" stopColor={ink} stopOpacity={0.62} />
            </LinearGradient>
          </Defs>
          <Path d={barsPath(true)} fill={ink} opacity={OPACITIES.faintBar} />
          <Path testID="plot-bars" d={barsPath(false)} fill={`url(#${gradient})`} />
        </>
      )}
      {plot.goal !== undefined && (
        <Path d={rule(plot.goal)} stroke={colors.text} strokeDasharray={GOAL_DASHES} />
      )}
    </>
  );
}

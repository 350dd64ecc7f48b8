import {
  DOSE_OUTCOMES,
  middleOf,
  outcomeOf,
  type Chart,
  type PlotDot,
  type PlotFrame,
} from '@daykeel/domain';
import { Path } from 'react-native-svg';
import { space, useLook } from '../../../theme';
import { DOT_RADIUS, Marks } from './Marks';
import { DOSE_ROW_HEIGHT } from './plot-layout';

const DOT_SHAPES = ['hollow', 'solid', 'low', 'high'] as const;
const LEAST_RADIUS = { solid: 2, hollow: 2.2, low: 2.8, high: 2.8, dose: 2 };
const CHANGE_DASHES = [2, 3];

/** Marks shrink as they crowd. */
function radiusAmong(xs: number[]): number {
  const sorted = [...new Set(xs)].sort((a, b) => a - b);
  const pairWidths = sorted.slice(2).map((x, index) => x - sorted[index]!);
  const usual = pairWidths.sort((a, b) => a - b)[pairWidths.length >> 1] ?? Infinity;
  return Math.min(DOT_RADIUS, usual / 8);
}

export function DotMarks({ dots, frame, ink }: { dots: PlotDot[]; frame: PlotFrame; ink: string }) {
  const places = dots.map(dot => ({ shape: dot.shape, x: frame.x(dot.at), y: frame.y(dot.value) }));
  const radius = radiusAmong(places.map(place => place.x));
  return DOT_SHAPES.map(shape => (
    <Marks
      key={shape}
      testID={`plot-${shape}`}
      shape={shape}
      ink={ink}
      radius={Math.max(radius, LEAST_RADIUS[shape])}
      places={places.filter(place => place.shape === shape)}
    />
  ));
}

export type Medicines = Pick<Chart, 'doses' | 'changes'>;

/** Doses in a row beneath the plot, and a dotted line through it where a medicine changed. */
export function MedicineMarks({ doses, changes, frame }: Medicines & { frame: PlotFrame }) {
  const { colors } = useLook();
  const y = frame.bottom + space.xxs + DOSE_ROW_HEIGHT / 2;
  const places = doses.map(mark => ({ outcome: outcomeOf(mark), x: frame.x(middleOf(mark)), y }));
  const radius = Math.max(LEAST_RADIUS.dose, radiusAmong(places.map(place => place.x)));
  const tops = changes.map(change => ({ x: frame.x(change.at), y: frame.top / 2 }));
  return (
    <>
      {DOSE_OUTCOMES.map(outcome => (
        <Marks
          key={outcome}
          testID={`plot-${outcome}`}
          shape={outcome}
          ink={colors.action}
          radius={radius}
          places={places.filter(place => place.outcome === outcome)}
        />
      ))}
      <Path
        d={tops.map(top => `M${top.x} ${top.y}V${frame.bottom}`).join('')}
        stroke={colors.outline}
        strokeDasharray={CHANGE_DASHES}
      />
      <Marks testID="plot-change" shape="change" ink={colors.text} places={tops} />
    </>
  );
}

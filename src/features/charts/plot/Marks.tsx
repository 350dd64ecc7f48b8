import { markPath, type MarkShape } from '@daykeel/domain';
import { Path, type PathProps } from 'react-native-svg';
import { useLook, type Colors } from '../../../theme';

/** Each shape's radius as a multiple of a plain dot's, and its paint. */
function lookOf(shape: MarkShape, ink: string, colors: Colors): [number, PathProps] {
  const stroked = (stroke: string): PathProps => ({ stroke, strokeWidth: 1.8, fill: 'none' });
  switch (shape) {
    case 'solid':
      return [1, { fill: ink }];
    case 'hollow':
      return [0.85, { fill: colors.card, stroke: ink, strokeWidth: 1.6 }];
    case 'low':
    case 'high':
      return [1.8, { fill: colors.danger, stroke: colors.card, strokeWidth: 1 }];
    case 'taken':
      return [1, stroked(colors.action)];
    case 'skipped':
      return [0.9, stroked(colors.quiet)];
    case 'missed':
      return [0.95, { ...stroked(colors.caution), strokeWidth: 2.2 }];
    case 'change':
      return [1.3, { fill: colors.text }];
  }
}

export const DOT_RADIUS = 4;

interface MarksProps {
  shape: MarkShape;
  places: readonly { x: number; y: number }[];
  ink: string;
  radius?: number;
  testID?: string;
}

/** All the marks of one shape as a single path, which costs one native view however many they are. */
export function Marks({ shape, places, ink, radius = DOT_RADIUS, testID }: MarksProps) {
  const [scale, paint] = lookOf(shape, ink, useLook().colors);
  if (places.length === 0) return null;
  return (
    <Path
      testID={testID}
      d={places.map(({ x, y }) => markPath(shape, x, y, radius * scale)).join('')}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...paint}
    />
  );
}

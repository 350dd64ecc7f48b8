import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { space, useLook, type ColorName } from '../theme';

export interface ProgressRingProps {
  /** How much of the ring is filled, from 0 to 1. */
  share: number;
  diameter: number;
  color?: ColorName;
  /** Fills the inside. */
  tint?: ColorName;
  /** Draws the track dashed and in colour, to tell "none of them" from "none yet". */
  broken?: boolean;
  thickness?: number;
  /** Sits in the middle. */
  children?: ReactNode;
}

/** A decorative ring that fills clockwise from the top; whatever holds it carries the label. */
export function ProgressRing({
  share,
  diameter,
  color = 'action',
  tint,
  broken,
  thickness = space.xs,
  children,
}: ProgressRingProps) {
  const { colors } = useLook();
  const middle = diameter / 2;
  const circle = { cx: middle, cy: middle, r: middle - thickness / 2, strokeWidth: thickness };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={diameter} height={diameter} fill="none">
          <Circle
            {...circle}
            stroke={colors[broken ? color : 'line']}
            strokeDasharray={broken ? [length / 36, length / 18] : undefined}
            fill={tint ? colors[tint] : 'none'}
          />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[length * Math.min(share, 1), length]}
              transform={`rotate(-90 ${middle} ${middle})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });

import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { size, space } from '../../../theme';
import { TurnContext } from '../hooks/chart-context';

const LEAST_SWIPE = size.touch;
/** In points a second. A finger that reads values comes to rest before it lifts. */
const LEAST_FLICK_SPEED = 800;

/** Later times lie to the right, so pulling the page left brings them in. */
const periodsTurnedBy = (distance: number) =>
  Math.abs(distance) < LEAST_SWIPE ? 0 : -Math.sign(distance);

/** A sideways swipe anywhere on it turns to the period before or after. */
export function SwipeToTurn({ children }: { children: ReactNode }) {
  const turn = useContext(TurnContext);
  const swipe = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-space.xl, space.xl],
    failOffsetY: [-space.lg, space.lg],
    onDeactivate({ translationX, canceled }) {
      const periods = periodsTurnedBy(translationX);
      if (periods !== 0 && !canceled) turn(periods);
    },
  });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={{ gap: space.md }}>
        {children}
      </View>
    </GestureDetector>
  );
}

interface PlotTouchesProps {
  onTap(place: { x: number; y: number }): void;
  onDrag(x: number): void;
  children: ReactElement;
}

/** On a plot a drag reads its values, and starts sooner than the swipe around it. A flick turns. */
export function PlotTouches({ onTap, onDrag, children }: PlotTouchesProps) {
  const turn = useContext(TurnContext);
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: space.sm,
    // An unhurried press is still a touch.
    maxDuration: 10_000,
    onActivate: ({ x, y }) => onTap({ x, y }),
  });
  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-space.sm, space.sm],
    failOffsetY: [-space.lg, space.lg],
    onUpdate: ({ x }) => onDrag(x),
    onDeactivate({ translationX, velocityX, canceled }) {
      const periods = periodsTurnedBy(translationX);
      if (-periods * velocityX > LEAST_FLICK_SPEED && !canceled) turn(periods);
    },
  });
  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)} touchAction="pan-y">
      {children}
    </GestureDetector>
  );
}

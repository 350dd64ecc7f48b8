import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { usePorts } from '../services/services-context';
import { motion, radius, size, space, themedStyles } from '../theme';
import { FLOATING_BAR_HEIGHT, useBottomMargin } from './tab-bar-geometry';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useFailureText } from './use-failure-text';

export interface Snack {
  message: string;
  action?: { label: string; onPress(): void };
  /** A save failed. A sheet covers the snackbar, so it repeats such a message. */
  failed?: boolean;
}

/** Long enough for an unhurried reader to reach Undo, or to learn what went wrong. */
const SHOWN_MS = { plain: 4000, long: 8000 };

const SnackContext = createContext<(snack: Snack) => void>(() => undefined);

const FailureContext = createContext<string | undefined>(undefined);

/** The message of a save that has just failed. */
export const useSaveFailure = () => useContext(FailureContext);

/** Shows a short message above the tab bar, and has a screen reader speak it. */
export const useSnack = () => useContext(SnackContext);

/** Runs a local save. If it throws, says so and returns false, so the screen can keep its input. */
export function useAttempt() {
  const snack = useSnack();
  const failureText = useFailureText();
  return useCallback(
    (save: () => void): boolean => {
      try {
        save();
        return true;
      } catch (error) {
        snack({ message: failureText(error), failed: true });
        return false;
      }
    },
    [snack, failureText],
  );
}

export function SnackbarHost({ children }: { children: ReactNode }) {
  const { device } = usePorts();
  const [snack, setSnack] = useState<Snack | null>(null);

  useEffect(() => {
    if (!snack) return;
    device.announce(snack.message);
    const timer = setTimeout(
      () => setSnack(null),
      snack.action || snack.failed ? SHOWN_MS.long : SHOWN_MS.plain,
    );
    return () => clearTimeout(timer);
  }, [snack, device]);

  return (
    <SnackContext value={setSnack}>
      <FailureContext value={snack?.failed ? snack.message : undefined}>{children}</FailureContext>
      {snack && <Snackbar {...snack} onDismiss={() => setSnack(null)} />}
    </SnackContext>
  );
}

function Snackbar({ message, action, onDismiss }: Snack & { onDismiss(): void }) {
  const styles = useStyles();
  const keyboard = useKeyboardState(state => state.height);
  const bottom = Math.max(useBottomMargin(), keyboard) + FLOATING_BAR_HEIGHT + space.sm;
  return (
    <View style={[styles.stage, { bottom }]}>
      <Animated.View entering={FadeInDown.duration(motion.quick)} role="status" style={styles.bar}>
        <Text variant="label" color="onFill" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Tappable
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text variant="strong" color="inverseAction">
              {action.label}
            </Text>
          </Tappable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, largeText }) => ({
  stage: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: largeText ? 'column' : 'row',
    justifyContent: 'space-between',
    columnGap: space.md,
    width: '100%',
    maxWidth: size.readableWidth,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
  message: { paddingVertical: space.lg },
  action: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
}));

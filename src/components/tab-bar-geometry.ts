import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme';

export const FLOATING_BAR_HEIGHT = 62;

/** True beneath the floating tab bar. */
export const UnderTabBar = createContext(false);

/** The distance from the screen's bottom edge to whatever rests there: the tab bar or a button. */
export const useBottomMargin = (): number =>
  Math.max(useSafeAreaInsets().bottom + space.xs, space.lg);

/** The room to leave beneath a page's last row, so that it scrolls clear of everything. */
export function useBottomClearance(): number {
  const margin = useBottomMargin();
  return useContext(UnderTabBar) ? margin + FLOATING_BAR_HEIGHT + space.md : margin;
}

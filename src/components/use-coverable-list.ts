import { useIsFocused } from '@react-navigation/native';
import type { ViewToken } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';

const STEP = 10;

/**
 * FlashList props that cut a covered list off just below where it was left. A covered screen may be
 * laid out at no size, and the list would then mount every row in trying to fill it.
 */
export function useCoverableList<T>(items: readonly T[]) {
  const focused = useIsFocused();
  // On return, the rows at hand are measured again before the rest are sized after them.
  const whole = useDeferredValue(focused) && focused;
  const [reach, setReach] = useState(STEP);
  return {
    data: useMemo(() => (whole ? items : items.slice(0, reach)), [whole, items, reach]),
    onViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<T>[] }) {
      const last = Math.max(0, ...viewableItems.map(({ index }) => index ?? 0));
      if (whole) setReach(Math.ceil((last + 3) / STEP) * STEP);
    },
  };
}

import { useDeferredValue, type ReactNode } from 'react';

/** For what lies below the screen's edge: it appears, and changes, a moment after the rest. */
export function AfterPaint({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}

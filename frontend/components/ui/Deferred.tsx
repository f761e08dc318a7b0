import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the rest, for what a screen's first sight can do without. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/**
 * Mounts `children` in a background render, so that the content above them paints first. Use it
 * only at the end of a screen, where their arrival moves nothing.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}

import { type ReactNode, useDeferredValue } from "react";

/** Mounts `children` in a time-sliced render, so that a large tree does not block the tap that opened it. */
export function InterruptibleMount({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/lib/contexts/runtime-context";

import { InterruptibleMount } from "./interruptible-mount";
import { LoadingState } from "./spinner";

/** Renders `children` once the whole pack is loaded, so that they can call `usePhrasebook`. */
export function PhrasebookLoader({ children }: { children: ReactNode }): ReactNode {
  const { packs } = useRuntime();
  const isLoaded = useStore(packs, ({ phrasebook }) => phrasebook !== null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    packs.loadActivePack().catch(setError);
  }, [packs]);

  if (error) {
    throw error;
  }
  return isLoaded ? <InterruptibleMount>{children}</InterruptibleMount> : <LoadingState />;
}

import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/lib/contexts/runtime-context";

import { Note } from "../common/note";

/** Shown when premium has ended only because it could not be checked. */
export function ReconnectNote(): ReactNode {
  const isUnverified = useStore(useRuntime().premium, ({ status }) => status === "unverified");
  return (
    isUnverified && (
      <Note
        icon="offline"
        text="Connect to the internet once to confirm your subscription. Your saved items and audio are still here."
      />
    )
  );
}

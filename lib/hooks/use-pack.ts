import { useStore } from "zustand";

import { useRuntime } from "../contexts/runtime-context";
import type { Phrasebook } from "../pack/phrasebook";
import type { Catalog } from "../pack/schema";

export function useCatalog(): Catalog {
  return useStore(useRuntime().packs, (state) => state.catalog);
}

export function usePhrasebook(): Phrasebook {
  const phrasebook = useStore(useRuntime().packs, (state) => state.phrasebook);
  if (!phrasebook) {
    throw new Error("usePhrasebook was called outside PhrasebookLoader.");
  }
  return phrasebook;
}

import catalog from "@/build/pack/catalog.json";

import type { PackSource } from "./pack-store";
import type { Catalog, Pack } from "./schema";

/** The pack inside the app. The content build has validated it. */
export const bundledPack: PackSource = {
  catalog: catalog as Catalog,
  async loadPack() {
    const [phrases, words, patterns, archiveEntries] = await Promise.all([
      import("@/build/pack/phrases.json"),
      import("@/build/pack/words.json"),
      import("@/build/pack/patterns.json"),
      import("@/build/pack/archiveEntries.json"),
    ]);
    return {
      ...(catalog as Catalog),
      phrases: phrases.default,
      words: words.default,
      patterns: patterns.default,
      archiveEntries: archiveEntries.default,
    } as Pack;
  },
};

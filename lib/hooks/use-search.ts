import { useEffect, useMemo, useState } from "react";
import { useDebounce } from "use-debounce";

import { logFailure } from "../log";
import { loadSearchIndex, type SearchIndex } from "../search/search-index";
import { usePhrasebook } from "./use-pack";

const DEBOUNCE_MS = 60;

/** Runs `search` on the debounced `query`. Returns `null` until the index is built. */
export function useSearch<Results>(
  query: string,
  search: (index: SearchIndex, query: string) => Results,
): Results | null {
  const { pack } = usePhrasebook();
  const [index, setIndex] = useState<SearchIndex | null>(null);
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS, { leading: true });

  useEffect(() => {
    loadSearchIndex(pack).then(setIndex, logFailure("Building the search index"));
  }, [pack]);

  return useMemo(() => index && search(index, debouncedQuery), [index, search, debouncedQuery]);
}

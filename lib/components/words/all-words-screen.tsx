import { type ReactElement, useState } from "react";

import { usePhrasebook } from "@/lib/hooks/use-pack";
import { useSearch } from "@/lib/hooks/use-search";
import type { Word } from "@/lib/pack/schema";
import { searchWords } from "@/lib/search/search";

import { List } from "../common/list";
import { Screen } from "../common/screen";
import { LoadingState } from "../common/spinner";
import { NoResults } from "../search/no-results";
import { SearchField } from "../search/search-field";
import { WordRow } from "./word-row";

/** Larger and more frequent batches than in other lists, to keep up with a fling. */
const BATCH_PROPS = { initialNumToRender: 8, maxToRenderPerBatch: 6, updateCellsBatchingPeriod: 16 };

export function AllWordsScreen(): ReactElement {
  const { pack } = usePhrasebook();
  const [query, setQuery] = useState("");
  return (
    <Screen title="All words">
      {query.trim() === "" ? (
        <WordList words={pack.words} />
      ) : (
        <MatchingWords query={query} onClear={() => setQuery("")} />
      )}
      <SearchField label="Search words" query={query} onChange={setQuery} />
    </Screen>
  );
}

function MatchingWords({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const words = useSearch(query, searchWords);
  if (!words) {
    return <LoadingState />;
  }
  if (words.length === 0) {
    return <NoResults title="No words found" onClear={onClear} />;
  }
  // New results remount the list, which scrolls it to the top.
  return <WordList key={`${words[0]?.id}/${words.length}`} words={words} />;
}

function WordList({ words }: { words: Word[] }): ReactElement {
  return <List {...BATCH_PROPS} data={words} renderItem={renderWord} />;
}

function renderWord({ item }: { item: Word }): ReactElement {
  return <WordRow word={item} />;
}

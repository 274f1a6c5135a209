import { LegendList } from "@legendapp/list/react-native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { usePhrasebook } from "@/lib/hooks/use-pack";
import { useSearch } from "@/lib/hooks/use-search";
import type { Word } from "@/lib/pack/schema";
import { searchWords } from "@/lib/search/search";
import { SCREEN_PADDING } from "@/lib/theme";

import { Screen } from "../common/screen";
import { LoadingState } from "../common/spinner";
import { NoResults } from "../search/no-results";
import { SearchField } from "../search/search-field";
import { WordRow } from "./word-row";

const ESTIMATED_ROW_HEIGHT = 96;

export function AllWordsScreen(): ReactElement {
  const { pack } = usePhrasebook();
  const [query, setQuery] = useState("");
  return (
    <Screen title="All words">
      <View style={styles.results}>
        {query.trim() === "" ? (
          <WordList words={pack.words} />
        ) : (
          <MatchingWords query={query} onClear={() => setQuery("")} />
        )}
      </View>
      <SearchField label="Search words" query={query} onChange={setQuery} />
    </Screen>
  );
}

function MatchingWords({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const words = useSearch(query, searchWords);
  if (!words) {
    return <LoadingState />;
  }
  // New results remount the list, which scrolls it to the top.
  return words.length === 0 ? (
    <NoResults title="No words found" onClear={onClear} />
  ) : (
    <WordList key={`${words[0]?.id}/${words.length}`} words={words} />
  );
}

function WordList({ words }: { words: Word[] }): ReactElement {
  return (
    <LegendList
      recycleItems
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      data={words}
      keyExtractor={getWordId}
      renderItem={renderWord}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

function getWordId({ id }: Word): string {
  return id;
}

function renderWord({ item }: { item: Word }): ReactElement {
  return (
    <View style={styles.cell}>
      <WordRow word={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  cell: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
});

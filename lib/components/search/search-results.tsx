import { type ReactElement, useState } from "react";

import { useSearch } from "@/lib/hooks/use-search";
import { searchPhrasebook } from "@/lib/search/search";

import { Button } from "../common/button";
import { List } from "../common/list";
import { SectionHeading } from "../common/section-heading";
import { LoadingState } from "../common/spinner";
import { PhraseRow } from "../phrases/phrase-row";
import { SituationRow } from "../topics/situation-row";
import { WordRow } from "../words/word-row";
import { NoResults } from "./no-results";

/** The number of results that each section shows until it is expanded. */
const COLLAPSED_COUNTS = { Situations: 2, Phrases: 12, Words: 6 };

type SectionTitle = keyof typeof COLLAPSED_COUNTS;

interface Row {
  key: string;
  element: ReactElement;
}

export function SearchResults({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const results = useSearch(query, searchPhrasebook);
  const [expansion, setExpansion] = useState({ query, titles: [] as SectionTitle[] });
  const expandedTitles = expansion.query === query ? expansion.titles : [];
  if (!results) {
    return <LoadingState />;
  }

  function listSectionRows<Item extends { id: string }>(
    title: SectionTitle,
    items: Item[],
    renderItem: (item: Item) => ReactElement,
  ): Row[] {
    const visibleItems = expandedTitles.includes(title) ? items : items.slice(0, COLLAPSED_COUNTS[title]);
    const rows = visibleItems.map((item) => ({ key: `${title}/${item.id}`, element: renderItem(item) }));
    if (visibleItems.length < items.length) {
      const expandSection = (): void => setExpansion({ query, titles: [...expandedTitles, title] });
      rows.push({
        key: `more-${title}`,
        element: <Button label={`More ${title.toLowerCase()}`} variant="plain" onPress={expandSection} />,
      });
    }
    return items.length === 0 ? [] : [{ key: title, element: <SectionHeading>{title}</SectionHeading> }, ...rows];
  }

  const rows = [
    ...listSectionRows("Situations", results.situations, (situation) => (
      <SituationRow situation={situation} isCompact />
    )),
    ...listSectionRows("Phrases", results.phrases, (phrase) => <PhraseRow phrase={phrase} />),
    ...listSectionRows("Words", results.words, (word) => <WordRow word={word} />),
  ];
  if (rows.length === 0) {
    return <NoResults title="Nothing found" onClear={onClear} />;
  }
  // A new best match remounts the list, which scrolls it to the top.
  return <List key={rows[1]?.key} data={rows} renderItem={({ item }) => item.element} />;
}

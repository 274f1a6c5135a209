import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { formatCount } from "@/lib/format";
import { useAccess } from "@/lib/hooks/use-access";
import { useCatalog } from "@/lib/hooks/use-pack";
import type { Topic } from "@/lib/pack/schema";

import { Grid } from "../common/list";
import { PhrasebookLoader } from "../common/phrasebook-loader";
import { Screen } from "../common/screen";
import { GroupTile } from "../common/tile";
import { SearchField } from "../search/search-field";
import { SearchResults } from "../search/search-results";
import { StatusBanners } from "./status-banners";

export function TopicsScreen(): ReactElement {
  const { topics } = useCatalog();
  const [query, setQuery] = useState("");
  return (
    <Screen kind="tab" title="Alaverdi">
      <SearchField label="Search phrases and words" query={query} onChange={setQuery} />
      {query.trim() === "" ? (
        <Grid items={topics} header={<StatusBanners />} renderTile={(topic) => <TopicTile topic={topic} />} />
      ) : (
        <PhrasebookLoader>
          <SearchResults query={query} onClear={() => setQuery("")} />
        </PhrasebookLoader>
      )}
    </Screen>
  );
}

function TopicTile({ topic }: { topic: Topic }): ReactElement {
  const situationCount = useCatalog().situations.filter(({ topicId }) => topicId === topic.id).length;
  return (
    <GroupTile
      group={topic}
      imageKey={topic.iconKey}
      caption={formatCount(situationCount, "situation")}
      isLocked={useAccess(topic).isLocked}
      onPress={() => router.navigate(`/topic/${topic.id}`)}
    />
  );
}

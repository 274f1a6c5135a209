import { router } from "expo-router";
import type { ReactElement } from "react";

import { formatCount } from "@/lib/format";
import { usePhrasebook } from "@/lib/hooks/use-pack";

import { Icon } from "../common/icon";
import { LinkRow } from "../common/link-row";
import { Grid } from "../common/list";
import { Screen } from "../common/screen";
import { GroupTile } from "../common/tile";

export function DictionaryScreen(): ReactElement {
  const { pack, wordsByDictTopicId } = usePhrasebook();
  return (
    <Screen kind="tab" title="Dictionary">
      <Grid
        items={pack.dictTopics}
        header={
          <LinkRow
            href="/words"
            title="All words"
            caption={`Browse or search ${formatCount(pack.words.length, "word")}`}
            leading={<Icon name="search" size={28} color="accent" />}
          />
        }
        renderTile={(dictTopic) => (
          <GroupTile
            group={dictTopic}
            imageKey={dictTopic.imageKey}
            caption={formatCount(wordsByDictTopicId.get(dictTopic.id)?.length ?? 0, "word")}
            onPress={() => router.navigate(`/words/${dictTopic.id}`)}
          />
        )}
      />
    </Screen>
  );
}

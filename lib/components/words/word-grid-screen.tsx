import { memo, type ReactElement } from "react";

import { useAccess } from "@/lib/hooks/use-access";
import { usePhrasebook } from "@/lib/hooks/use-pack";
import { openSheet } from "@/lib/hooks/use-sheet-store";
import type { Word } from "@/lib/pack/schema";
import { PREMIUM_FEATURE } from "@/lib/premium/access";

import { Grid } from "../common/list";
import { NotFoundScreen } from "../common/not-found-screen";
import { Screen } from "../common/screen";
import { Tile, TILE_PICTURE_STYLE } from "../common/tile";
import { WordPicture } from "./word-picture";
import { WordText } from "./word-text";

/** A longer word is set smaller, so that it stays on one line of a tile. */
const MAX_FULL_SIZE_LENGTH = 10;

export function WordGridScreen({ dictTopicId }: { dictTopicId: string }): ReactElement {
  const { pack, wordsByDictTopicId } = usePhrasebook();
  const dictTopic = pack.dictTopics.find(({ id }) => id === dictTopicId);
  if (!dictTopic) {
    return <NotFoundScreen />;
  }
  const words = wordsByDictTopicId.get(dictTopicId) ?? [];
  const picturedFirst = [
    ...words.filter((word) => word.imageKey !== undefined),
    ...words.filter((word) => word.imageKey === undefined),
  ];
  return (
    <Screen title={dictTopic.title}>
      <Grid items={picturedFirst} renderTile={(word) => <WordTile word={word} />} />
    </Screen>
  );
}

const WordTile = memo(function WordTile({ word }: { word: Word }): ReactElement {
  const { isLocked, guardAction } = useAccess(PREMIUM_FEATURE);
  return (
    <Tile
      picture={<WordPicture word={word} height={TILE_PICTURE_STYLE.height} style={TILE_PICTURE_STYLE} />}
      isLocked={isLocked}
      onPress={guardAction(() => openSheet({ kind: "word", wordId: word.id }))}
    >
      <WordText word={word} georgianSize={word.georgian.length > MAX_FULL_SIZE_LENGTH ? 15 : 18} />
    </Tile>
  );
});

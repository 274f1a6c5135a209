import { memo, type ReactElement } from "react";

import { splitTokens } from "@/lib/georgian/tokens";
import { useAccess } from "@/lib/hooks/use-access";
import { usePhrasebook } from "@/lib/hooks/use-pack";
import { openSheet } from "@/lib/hooks/use-sheet-store";
import type { Word } from "@/lib/pack/schema";
import { PREMIUM_FEATURE } from "@/lib/premium/access";

import { Grid } from "../common/list";
import { NotFoundScreen } from "../common/not-found-screen";
import { Screen } from "../common/screen";
import { Tile, TILE_PADDING, TILE_PICTURE_STYLE } from "../common/tile";
import { WordPicture } from "./word-picture";
import { WordText } from "./word-text";

const MAX_FONT_SIZE = 18;
const MIN_FONT_SIZE = 12;
/** The width of a wide Georgian letter at font size 1. */
const LETTER_WIDTH = 0.76;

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
      <Grid items={picturedFirst} renderTile={(word, width) => <WordTile word={word} width={width} />} />
    </Screen>
  );
}

const WordTile = memo(function WordTile({ word, width }: { word: Word; width: number }): ReactElement {
  const { isLocked, guardAction } = useAccess(PREMIUM_FEATURE);
  return (
    <Tile
      picture={<WordPicture word={word} height={TILE_PICTURE_STYLE.height} style={TILE_PICTURE_STYLE} />}
      isLocked={isLocked}
      onPress={guardAction(() => openSheet({ kind: "word", wordId: word.id }))}
    >
      <WordText word={word} georgianSize={getFontSize(word.georgian, width - 2 * TILE_PADDING)} />
    </Tile>
  );
});

/** Sets a long word smaller, so that it stays on one line. */
function getFontSize(georgian: string, lineWidth: number): number {
  const letterCount = Math.max(...splitTokens(georgian).map((token) => token.length));
  return Math.min(Math.max(Math.floor(lineWidth / (letterCount * LETTER_WIDTH)), MIN_FONT_SIZE), MAX_FONT_SIZE);
}

import { memo, type ReactElement } from "react";

import { openSheet } from "@/lib/hooks/use-sheet-store";
import type { Word } from "@/lib/pack/schema";
import { PREMIUM_FEATURE } from "@/lib/premium/access";

import { ItemRow } from "../common/item-row";
import { WordPicture } from "./word-picture";
import { WordText } from "./word-text";

export const WordRow = memo(function WordRow({ word }: { word: Word }): ReactElement {
  return (
    <ItemRow
      kind="word"
      item={word}
      resource={PREMIUM_FEATURE}
      onOpen={() => openSheet({ kind: "word", wordId: word.id })}
    >
      <WordPicture word={word} height={52} />
      <WordText word={word} georgianSize={18} />
    </ItemRow>
  );
});

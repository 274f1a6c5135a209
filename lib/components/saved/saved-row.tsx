import type { ReactElement } from "react";

import { useAccess } from "@/lib/hooks/use-access";
import { usePhrasebook } from "@/lib/hooks/use-pack";
import { useSavedItemActions } from "@/lib/hooks/use-saved-items";
import { PREMIUM_FEATURE } from "@/lib/premium/access";
import type { SavedItem } from "@/lib/saved/saved-items";

import { Button } from "../common/button";
import { Note } from "../common/note";
import { PhraseRow } from "../phrases/phrase-row";
import { WordRow } from "../words/word-row";
import { SwipeToRemove } from "./swipe-to-remove";

export function SavedRow({ item }: { item: SavedItem }): ReactElement {
  const { phrasesById, wordsById } = usePhrasebook();
  const { removeItem } = useSavedItemActions();
  const { isLocked } = useAccess(PREMIUM_FEATURE);
  const phrase = phrasesById.get(item.refId);
  const word = wordsById.get(item.refId);
  const row = item.kind === "phrase" ? phrase && <PhraseRow phrase={phrase} /> : word && <WordRow word={word} />;

  if (!row) {
    return (
      <Note icon="notFound" text={`An update has withdrawn this ${item.kind}. If it returns, it will be here.`}>
        {!isLocked && <Button label="Remove" variant="tonal" onPress={() => removeItem(item)} />}
      </Note>
    );
  }
  return isLocked ? row : <SwipeToRemove onRemove={() => removeItem(item)}>{row}</SwipeToRemove>;
}

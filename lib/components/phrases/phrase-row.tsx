import { router } from "expo-router";
import { memo, type ReactElement } from "react";

import { playHapticTick } from "@/lib/haptics";
import { useAccess } from "@/lib/hooks/use-access";
import { closeSheets } from "@/lib/hooks/use-sheet-store";
import type { Phrase } from "@/lib/pack/schema";
import { PREMIUM_FEATURE } from "@/lib/premium/access";

import { ItemRow } from "../common/item-row";
import { PhraseText } from "./phrase-text";

export const PhraseRow = memo(function PhraseRow({ phrase }: { phrase: Phrase }): ReactElement {
  const { guardAction } = useAccess(PREMIUM_FEATURE);

  function openDetail(): void {
    // A word card also lists the phrase beneath it, and opening that one changes no route.
    closeSheets(["word"]);
    router.navigate(`/phrase/${phrase.id}`);
  }

  function openFullScreen(): void {
    playHapticTick();
    router.navigate(`/show/${phrase.id}`);
  }

  return (
    <ItemRow
      kind="phrase"
      item={phrase}
      resource={phrase}
      onOpen={openDetail}
      longPressAction={{ label: "Show full screen", run: guardAction(openFullScreen) }}
    >
      <PhraseText phrase={phrase} />
    </ItemRow>
  );
});

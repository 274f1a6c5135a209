import { router } from "expo-router";
import { memo, type ReactElement } from "react";

import { playHapticTick } from "@/lib/haptics";
import { useAccess } from "@/lib/hooks/use-access";
import type { Phrase } from "@/lib/pack/schema";
import { PREMIUM_FEATURE } from "@/lib/premium/access";

import { ItemRow } from "../common/item-row";
import { PhraseText } from "./phrase-text";

export const PhraseRow = memo(function PhraseRow({ phrase }: { phrase: Phrase }): ReactElement {
  const { guardAction } = useAccess(PREMIUM_FEATURE);

  function openFullScreen(): void {
    playHapticTick();
    router.navigate(`/show/${phrase.id}`);
  }

  return (
    <ItemRow
      kind="phrase"
      item={phrase}
      resource={phrase}
      onOpen={() => router.navigate(`/phrase/${phrase.id}`)}
      longPressAction={{ label: "Show full screen", run: guardAction(openFullScreen) }}
    >
      <PhraseText phrase={phrase} />
    </ItemRow>
  );
});

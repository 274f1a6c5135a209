import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PhrasebookLoader } from "@/lib/components/common/phrasebook-loader";
import { PhraseGuard } from "@/lib/components/phrases/phrase-guard";
import { ShowScreen } from "@/lib/components/show/show-screen";

export default function ShowRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PhrasebookLoader>
      <PhraseGuard phraseId={id} isPremiumFeature>
        {(phrase) => <ShowScreen phrase={phrase} />}
      </PhraseGuard>
    </PhrasebookLoader>
  );
}

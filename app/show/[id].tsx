import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ShowScreen } from "@/lib/components/app-shell/deferred-components";
import { PhrasebookLoader } from "@/lib/components/common/phrasebook-loader";
import { PhraseGuard } from "@/lib/components/phrases/phrase-guard";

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

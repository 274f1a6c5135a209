import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PhrasebookLoader } from "@/lib/components/common/phrasebook-loader";
import { PhraseDetailScreen } from "@/lib/components/phrases/phrase-detail-screen";
import { PhraseGuard } from "@/lib/components/phrases/phrase-guard";

export default function PhraseDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PhrasebookLoader>
      <PhraseGuard phraseId={id}>{(phrase) => <PhraseDetailScreen phrase={phrase} />}</PhraseGuard>
    </PhrasebookLoader>
  );
}

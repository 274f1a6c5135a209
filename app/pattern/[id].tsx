import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PhrasebookLoader } from "@/lib/components/common/phrasebook-loader";
import { PatternScreen } from "@/lib/components/phrases/pattern-screen";

export default function PatternRoute(): ReactElement {
  const { id, phraseId } = useLocalSearchParams<{ id: string; phraseId?: string }>();
  return (
    <PhrasebookLoader>
      <PatternScreen patternId={id} initialPhraseId={phraseId} />
    </PhrasebookLoader>
  );
}

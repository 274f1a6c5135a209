import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PhrasebookLoader } from "@/lib/components/common/phrasebook-loader";
import { PhraseListScreen } from "@/lib/components/phrases/phrase-list-screen";

export default function PhraseListRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PhrasebookLoader>
      <PhraseListScreen situationId={id} />
    </PhrasebookLoader>
  );
}

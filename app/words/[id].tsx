import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PhrasebookLoader } from "@/lib/components/common/phrasebook-loader";
import { WordGridScreen } from "@/lib/components/words/word-grid-screen";

export default function WordGridRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PhrasebookLoader>
      <WordGridScreen dictTopicId={id} />
    </PhrasebookLoader>
  );
}

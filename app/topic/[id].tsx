import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { PhrasebookLoader } from "@/lib/components/common/phrasebook-loader";
import { SituationsScreen } from "@/lib/components/topics/situations-screen";

export default function SituationsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PhrasebookLoader>
      <SituationsScreen topicId={id} />
    </PhrasebookLoader>
  );
}

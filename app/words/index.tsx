import type { ReactElement } from "react";

import { PhrasebookLoader } from "@/lib/components/common/phrasebook-loader";
import { AllWordsScreen } from "@/lib/components/words/all-words-screen";

export default function AllWordsRoute(): ReactElement {
  return (
    <PhrasebookLoader>
      <AllWordsScreen />
    </PhrasebookLoader>
  );
}

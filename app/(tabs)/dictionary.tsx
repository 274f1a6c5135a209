import type { ReactElement } from "react";

import { PhrasebookLoader } from "@/lib/components/common/phrasebook-loader";
import { DictionaryScreen } from "@/lib/components/words/dictionary-screen";

export default function DictionaryRoute(): ReactElement {
  return (
    <PhrasebookLoader>
      <DictionaryScreen />
    </PhrasebookLoader>
  );
}

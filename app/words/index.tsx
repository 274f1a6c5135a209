import type { ReactElement } from "react";

import { AllWordsScreen } from "@/lib/components/app-shell/deferred-components";
import { PhrasebookLoader } from "@/lib/components/common/phrasebook-loader";

export default function AllWordsRoute(): ReactElement {
  return (
    <PhrasebookLoader>
      <AllWordsScreen />
    </PhrasebookLoader>
  );
}

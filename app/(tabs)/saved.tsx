import type { ReactElement } from "react";

import { PhrasebookLoader } from "@/lib/components/common/phrasebook-loader";
import { SavedScreen } from "@/lib/components/saved/saved-screen";

export default function SavedRoute(): ReactElement {
  return (
    <PhrasebookLoader>
      <SavedScreen />
    </PhrasebookLoader>
  );
}

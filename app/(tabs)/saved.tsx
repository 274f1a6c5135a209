import type { ReactElement } from "react";

import { SavedScreen } from "@/lib/components/app-shell/deferred-components";
import { PhrasebookLoader } from "@/lib/components/common/phrasebook-loader";

export default function SavedRoute(): ReactElement {
  return (
    <PhrasebookLoader>
      <SavedScreen />
    </PhrasebookLoader>
  );
}

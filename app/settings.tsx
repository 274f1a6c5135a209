import type { ReactElement } from "react";

import { PhrasebookLoader } from "@/lib/components/common/phrasebook-loader";
import { SettingsScreen } from "@/lib/components/settings/settings-screen";

export default function SettingsRoute(): ReactElement {
  return (
    <PhrasebookLoader>
      <SettingsScreen />
    </PhrasebookLoader>
  );
}

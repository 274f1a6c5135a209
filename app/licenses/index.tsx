import type { ReactElement } from "react";

import { LicensesScreen } from "@/lib/components/settings/licenses-screen";

export default function LicensesRoute(): ReactElement {
  return <LicensesScreen />;
}

import type { ReactElement } from "react";

import { LicensesScreen } from "@/lib/components/app-shell/deferred-components";

export default function LicensesRoute(): ReactElement {
  return <LicensesScreen />;
}

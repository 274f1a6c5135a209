import type { ReactElement } from "react";

import { PaywallScreen } from "@/lib/components/premium/paywall-screen";

export default function PaywallRoute(): ReactElement {
  return <PaywallScreen />;
}

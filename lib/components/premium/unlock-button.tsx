import type { ReactElement } from "react";

import { openPaywall } from "@/lib/hooks/use-access";

import { Button } from "../common/button";

export function UnlockButton(): ReactElement {
  return <Button label="Unlock with Premium" onPress={openPaywall} />;
}

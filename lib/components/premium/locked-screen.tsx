import type { ReactElement } from "react";

import { EmptyState } from "../common/empty-state";
import { Screen } from "../common/screen";
import { UnlockButton } from "./unlock-button";

export function LockedScreen({ subject }: { subject: string }): ReactElement {
  return (
    <Screen title="Locked">
      <EmptyState
        icon="locked"
        title={`${subject} is part of Premium`}
        message="Unlock it, and you will come straight back here."
      >
        <UnlockButton />
      </EmptyState>
    </Screen>
  );
}

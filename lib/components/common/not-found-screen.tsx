import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { Screen } from "./screen";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="notFound"
        title="This page isn’t in the phrasebook"
        message="The link may be mistyped, or an update may have removed it."
      >
        <Button label="Go to Topics" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}

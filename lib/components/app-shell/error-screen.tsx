import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <EmptyState icon="error" title="Something went wrong" message="Your saved items and downloaded audio are safe.">
      <Button label="Try again" onPress={() => void retry()} />
    </EmptyState>
  );
}

import type { ReactElement } from "react";

import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";

export function NoResults({ title, onClear }: { title: string; onClear: () => void }): ReactElement {
  return (
    <EmptyState icon="search" title={title} message="Try a shorter word, in English, Georgian or Latin letters.">
      <Button label="Clear search" variant="tonal" onPress={onClear} />
    </EmptyState>
  );
}

import type { ReactElement } from "react";

import licenses from "@/assets/licenses.json";

import { AppText } from "../common/app-text";
import { LinkRow } from "../common/link-row";
import { List, ScrollColumn } from "../common/list";
import { NotFoundScreen } from "../common/not-found-screen";
import { Screen } from "../common/screen";

export function LicensesScreen(): ReactElement {
  return (
    <Screen title="Third-party licences">
      <List
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        initialNumToRender={10}
        renderItem={({ item, index }) => (
          <LinkRow href={`/licenses/${index}`} title={item.name} caption={item.license} />
        )}
      />
    </Screen>
  );
}

export function LicenseTextScreen({ packageIndex }: { packageIndex: number }): ReactElement {
  const entry = licenses.packages[packageIndex];
  if (!entry) {
    return <NotFoundScreen />;
  }
  return (
    <Screen title={entry.name}>
      <ScrollColumn tabIndex={0}>
        <AppText variant="label">{entry.license}</AppText>
        {entry.textIndices.map((textIndex) => (
          <AppText key={textIndex} variant="caption" selectable>
            {licenses.texts[textIndex]}
          </AppText>
        ))}
      </ScrollColumn>
    </Screen>
  );
}

import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { useRuntime } from "@/lib/contexts/runtime-context";
import { useAccess } from "@/lib/hooks/use-access";
import { PREMIUM_FEATURE } from "@/lib/premium/access";
import type { SavedItem } from "@/lib/saved/saved-items";
import { SCREEN_PADDING } from "@/lib/theme";

import { ChoiceGroup } from "../common/choice-group";
import { EmptyState } from "../common/empty-state";
import { List } from "../common/list";
import { Note } from "../common/note";
import { Screen } from "../common/screen";
import { UnlockButton } from "../premium/unlock-button";
import { SavedRow } from "./saved-row";

const SEGMENTS: { value: SavedItem["kind"]; label: string }[] = [
  { value: "phrase", label: "Phrases" },
  { value: "word", label: "Words" },
];

export function SavedScreen(): ReactElement {
  const [kind, setKind] = useState<SavedItem["kind"]>("phrase");
  const items = useStore(useRuntime().savedItems).filter((item) => item.kind === kind);
  const { isLocked } = useAccess(PREMIUM_FEATURE);
  const readOnlyNote = (
    <Note icon="locked" text="Your saved items are kept. You need Premium to change them.">
      <UnlockButton />
    </Note>
  );

  return (
    <Screen kind="tab" title="Saved">
      <View style={styles.segments}>
        <ChoiceGroup label="Saved items" choices={SEGMENTS} value={kind} onChange={setKind} />
      </View>
      {items.length === 0 ? (
        <EmptyState
          icon="unsaved"
          title={`No saved ${kind}s yet`}
          message={`Tap the star on any ${kind} to keep it here.`}
        >
          {isLocked && <UnlockButton />}
        </EmptyState>
      ) : (
        <GestureHandlerRootView>
          <List
            key={kind}
            data={items}
            keyExtractor={({ refId }) => refId}
            renderItem={({ item }) => <SavedRow item={item} />}
            ListHeaderComponent={isLocked ? readOnlyNote : null}
          />
        </GestureHandlerRootView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
});

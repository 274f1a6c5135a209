import type { ReactElement } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/lib/contexts/runtime-context";
import { playHapticTick } from "@/lib/haptics";
import { useAccess } from "@/lib/hooks/use-access";
import { useSavedItemActions } from "@/lib/hooks/use-saved-items";
import type { PlayableItem } from "@/lib/playback/playback-machine";
import { PREMIUM_FEATURE } from "@/lib/premium/access";
import { findSavedItem, type SavedItem } from "@/lib/saved/saved-items";

import { IconButton } from "./button";

export function StarButton({ kind, item }: { kind: SavedItem["kind"]; item: PlayableItem }): ReactElement {
  const reference = { kind, refId: item.id };
  const savedItem = useStore(useRuntime().savedItems, (items) => findSavedItem(items, reference));
  const { saveItem, removeItem } = useSavedItemActions();
  const { guardAction } = useAccess(PREMIUM_FEATURE);

  function toggleSaved(): void {
    playHapticTick();
    if (savedItem) {
      removeItem(savedItem);
    } else {
      saveItem({ ...reference, savedAt: new Date().toISOString() });
    }
  }

  return (
    <IconButton
      label={`${savedItem ? "Remove from Saved" : "Save"}: ${item.english}`}
      icon={savedItem ? "saved" : "unsaved"}
      variant={savedItem ? "plain" : "quiet"}
      onPress={guardAction(toggleSaved)}
    />
  );
}

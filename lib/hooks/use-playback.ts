import { useSelector } from "@xstate/react";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useRuntime } from "../contexts/runtime-context";
import { getItemStatus, type ItemStatus, type PlayableItem, type Speed } from "../playback/playback-machine";
import { NO_TOKEN } from "../playback/word-times";
import { useIsSheetOpen } from "./use-sheet-store";

/** Returns the playback status of one item: at `speed` if given, otherwise at either speed. */
export function useItemStatus(itemId: string, speed?: Speed): ItemStatus {
  return useSelector(useRuntime().playback, (snapshot) =>
    speed === undefined || speed === snapshot.context.speed ? getItemStatus(snapshot, itemId) : "idle",
  );
}

export function useSpokenTokenIndex(phraseId: string): number {
  return useSelector(useRuntime().playback, ({ context }) =>
    context.itemId === phraseId ? context.tokenIndex : NO_TOKEN,
  );
}

/** Stops any other item and loads the clip of `item`, whenever its screen comes to the front. */
export function usePreloadedClip(item: PlayableItem): void {
  const { playback } = useRuntime();
  const isCovered = useIsSheetOpen();
  useFocusEffect(
    useCallback(() => {
      if (isCovered) {
        return;
      }
      if (playback.getSnapshot().context.itemId !== item.id) {
        playback.send({ type: "STOP" });
      }
      playback.send({ type: "PRELOAD", item });
    }, [playback, item, isCovered]),
  );
}

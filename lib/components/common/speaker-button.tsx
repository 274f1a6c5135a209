import type { ReactElement } from "react";

import { useRuntime } from "@/lib/contexts/runtime-context";
import { useItemStatus } from "@/lib/hooks/use-playback";
import type { PlayableItem } from "@/lib/playback/playback-machine";

import { type ButtonVariant, IconButton } from "./button";

interface SpeakerButtonProps {
  item: PlayableItem;
  idleVariant?: ButtonVariant;
  size?: number;
}

/** Plays `item` at alternating speeds, and stops it while it speaks. */
export function SpeakerButton({ item, idleVariant = "tonal", size }: SpeakerButtonProps): ReactElement {
  const { playback } = useRuntime();
  const status = useItemStatus(item.id);
  const activeIcon = useItemStatus(item.id, "slow") === "idle" ? "stop" : "slow";
  const isIdle = status === "idle";
  return (
    <IconButton
      label={`${isIdle ? "Play" : "Stop"}: ${item.english}`}
      icon={isIdle ? "play" : activeIcon}
      variant={isIdle ? idleVariant : "filled"}
      size={size}
      isBusy={status === "loading"}
      onPress={() => playback.send({ type: "TAP", item })}
    />
  );
}

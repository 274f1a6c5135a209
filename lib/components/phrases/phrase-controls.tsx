import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useRuntime } from "@/lib/contexts/runtime-context";
import { useTheme } from "@/lib/contexts/theme-context";
import { useAccess } from "@/lib/hooks/use-access";
import { useIsShortWindow } from "@/lib/hooks/use-is-short-window";
import { useItemStatus, usePreloadedClip } from "@/lib/hooks/use-playback";
import type { Phrase } from "@/lib/pack/schema";
import type { Speed } from "@/lib/playback/playback-machine";
import { PREMIUM_FEATURE } from "@/lib/premium/access";

import { AppText } from "../common/app-text";
import { IconButton } from "../common/button";

const BUTTON_SIZE = 56;
const SPEED_BUTTONS = {
  normal: { label: "Play", icon: "play", variant: "filled", size: BUTTON_SIZE },
  slow: { label: "Play slowly", icon: "slow", variant: "tonal", size: BUTTON_SIZE },
} as const;

interface PhraseControlsProps {
  /** A phrase that the user can access. */
  phrase: Phrase;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bottom bar that plays and shows a phrase. It loads the clip as soon as it appears. */
export function PhraseControls({ phrase, leading, trailing }: PhraseControlsProps): ReactElement {
  const { colors } = useTheme();
  const { guardAction } = useAccess(PREMIUM_FEATURE);
  usePreloadedClip(phrase);
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      {leading}
      <View style={styles.buttons}>
        <Captioned caption="Slow">
          <SpeedButton phrase={phrase} speed="slow" />
        </Captioned>
        <Captioned caption="Play">
          <SpeedButton phrase={phrase} speed="normal" />
        </Captioned>
        <Captioned caption="Show">
          <IconButton
            label="Show full screen"
            icon="fullScreen"
            variant="tonal"
            size={BUTTON_SIZE}
            onPress={guardAction(() => router.navigate(`/show/${phrase.id}`))}
          />
        </Captioned>
      </View>
      {trailing}
    </View>
  );
}

function SpeedButton({ phrase, speed }: { phrase: Phrase; speed: Speed }): ReactElement {
  const { playback } = useRuntime();
  const status = useItemStatus(phrase.id, speed);
  return status === "idle" ? (
    <IconButton {...SPEED_BUTTONS[speed]} onPress={() => playback.send({ type: "PLAY", item: phrase, speed })} />
  ) : (
    <IconButton
      {...SPEED_BUTTONS[speed]}
      label="Stop"
      icon="stop"
      isBusy={status === "loading"}
      onPress={() => playback.send({ type: "STOP" })}
    />
  );
}

function Captioned({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  if (useIsShortWindow()) {
    return children;
  }
  return (
    <View style={styles.captioned}>
      {children}
      <AppText aria-hidden variant="tag" color="secondaryText" maxFontSizeMultiplier={1.4}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 8,
    paddingTop: 8,
    paddingBottom: 6,
    borderTopWidth: 1,
  },
  buttons: { flex: 1, flexDirection: "row", justifyContent: "center", gap: 18 },
  captioned: { alignItems: "center", gap: 2 },
});

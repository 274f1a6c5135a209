import { useKeepAwake } from "expo-keep-awake";
import { NavigationBar } from "expo-navigation-bar";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useTheme } from "@/lib/contexts/theme-context";
import { useCloseScreen } from "@/lib/hooks/use-close-screen";
import { useDismissKey } from "@/lib/hooks/use-dismiss-key";
import { usePreloadedClip } from "@/lib/hooks/use-playback";
import { useSafeAreaSize } from "@/lib/hooks/use-safe-area-size";
import { useIsSheetOpen } from "@/lib/hooks/use-sheet-store";
import type { Phrase } from "@/lib/pack/schema";
import { getShowLayout } from "@/lib/show/show-layout";

import { AppText } from "../common/app-text";
import { IconButton } from "../common/button";
import { SpeakerButton } from "../common/speaker-button";
import { FittedPhrase } from "./fitted-phrase";
import { SwipeDownView } from "./swipe-down-view";
import { useTapToClose } from "./use-tap-to-close";

export function ShowScreen({ phrase }: { phrase: Phrase }): ReactElement {
  const { colors } = useTheme();
  const closeShow = useCloseScreen();
  const isFocused = useIsFocused();
  const { textArea, footerHeight } = getShowLayout(useSafeAreaSize());
  const [isFlipped, setIsFlipped] = useState(false);
  const [isSwiping, setIsSwiping] = useState(false);

  usePreloadedClip(phrase);

  // Lifting the finger after a short swipe is also reported as a press.
  const tapProps = useTapToClose(isSwiping ? undefined : closeShow);
  return (
    <SwipeDownView backgroundColor={colors.showBackground} onSwipingChange={setIsSwiping} onDismiss={closeShow}>
      {isFocused && <FullScreenMode onDismiss={closeShow} />}
      <SafeAreaView onAccessibilityEscape={closeShow} style={styles.content}>
        <Pressable
          role="button"
          accessibilityLanguage="ka"
          accessibilityHint="Closes full screen"
          {...tapProps}
          style={[styles.textArea, isFlipped && styles.flipped]}
        >
          <FittedPhrase phrase={phrase} area={textArea} />
        </Pressable>
        <View style={[styles.footer, { height: footerHeight }]}>
          <SpeakerButton item={phrase} idleVariant="quiet" />
          <Pressable tabIndex={-1} {...tapProps} style={styles.translation}>
            <AppText color="showText" allowFontScaling={false} isCentered>
              {phrase.english}
            </AppText>
          </Pressable>
          <IconButton
            label="Turn the text over"
            icon="flip"
            variant={isFlipped ? "tonal" : "quiet"}
            onPress={() => setIsFlipped(!isFlipped)}
          />
        </View>
      </SafeAreaView>
    </SwipeDownView>
  );
}

/** While mounted, keeps the screen awake and hides the system bars. */
function FullScreenMode({ onDismiss }: { onDismiss: () => void }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useDismissKey(onDismiss, !useIsSheetOpen());
  return (
    <>
      <StatusBar hidden />
      <NavigationBar hidden />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  textArea: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  flipped: { transform: [{ rotate: "180deg" }] },
  footer: { flexDirection: "row", alignItems: "center", paddingHorizontal: 6 },
  translation: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
});

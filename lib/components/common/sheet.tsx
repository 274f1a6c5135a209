import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import { Portal } from "@rn-primitives/portal";
import { type ReactElement, type ReactNode, useId } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/lib/contexts/theme-context";
import { useDismissKey } from "@/lib/hooks/use-dismiss-key";
import { useDoubleTapFilter } from "@/lib/hooks/use-double-tap-filter";
import { closeSheet } from "@/lib/hooks/use-sheet-store";
import { SCREEN_PADDING } from "@/lib/theme";

import { AppText } from "./app-text";
import { IconButton } from "./button";
import { InterruptibleMount } from "./interruptible-mount";
import { ITEM_GAP } from "./list";

const MAX_SHEET_WIDTH = 600;
const TOP_GAP = 16;

/** A modal bottom sheet as tall as its content, which scrolls when it does not fit. */
export function Sheet({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const portalName = useId();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  useDismissKey(closeSheet);

  return (
    <Portal name={portalName}>
      {/* The portal host renders its children without keys, and the next sheet would reuse this one's state. */}
      <InterruptibleMount key={portalName}>
        <GestureHandlerRootView
          collapsable={false}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={closeSheet}
          style={StyleSheet.absoluteFill}
        >
          <BottomSheet
            // By default the library presents the whole sheet to a screen reader as one slider.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            backdropComponent={SheetBackdrop}
            enablePanDownToClose
            enableBlurKeyboardOnGesture
            keyboardBlurBehavior="restore"
            topInset={insets.top + TOP_GAP}
            onClose={closeSheet}
            style={{ marginHorizontal: Math.max((width - MAX_SHEET_WIDTH) / 2, 0) }}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + SCREEN_PADDING }]}>
                <View style={styles.header}>
                  <AppText role="heading" variant="heading" style={styles.title}>
                    {title}
                  </AppText>
                  <IconButton label="Close" icon="close" onPress={closeSheet} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </InterruptibleMount>
    </Portal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background, { backgroundColor: useTheme().colors.background }]} />;
}

function SheetHandle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useTheme().colors.inputBorder }]} />;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { close } = useBottomSheet();
  const handlePress = useDoubleTapFilter(() => close());
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={handlePress} style={StyleSheet.absoluteFill} />
    </BottomSheetBackdrop>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: 24, borderTopRightRadius: 24, pointerEvents: "none" },
  handle: { width: 36, height: 4, borderRadius: 2, alignSelf: "center", marginTop: 8, marginBottom: 2 },
  content: { gap: ITEM_GAP, paddingHorizontal: SCREEN_PADDING },
  header: { flexDirection: "row", alignItems: "center", marginRight: -10 },
  title: { flex: 1 },
});

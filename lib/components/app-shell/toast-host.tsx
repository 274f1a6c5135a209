import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { useTheme } from "@/lib/contexts/theme-context";
import { CARD_RADIUS } from "@/lib/theme";
import type { ToastAction } from "@/lib/toasts";

import { AppText } from "../common/app-text";
import { Button } from "../common/button";

/** Clears the tab bar and the playback controls. */
const BOTTOM_OFFSET = 108;

type ToastCardProps = ToastConfigParams<{ action?: ToastAction }>;

// "success" is the library's default type.
const TOAST_CONFIG = { success: (props: ToastCardProps) => <ToastCard {...props} /> };

export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET} />;
}

/** The library keeps a hidden toast mounted off screen, where a screen reader would still find its content. */
function ToastCard({ isVisible, text1, props: { action }, hide }: ToastCardProps): ReactElement {
  const { colors } = useTheme();

  function handleAction(): void {
    hide();
    action?.onPress();
  }

  return (
    <View role="status" style={styles.container}>
      {isVisible && (
        <View style={[styles.card, { backgroundColor: colors.text }]}>
          <AppText color="background" style={styles.message}>
            {text1}
          </AppText>
          {action && <Button label={action.label} variant="tonal" onPress={handleAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: "92%", maxWidth: 480 },
  card: { flexDirection: "row", alignItems: "center", padding: 6, borderRadius: CARD_RADIUS },
  message: { flex: 1, padding: 10 },
});

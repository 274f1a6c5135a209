import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { navigateBack } from "@/lib/navigation";
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from "@/lib/theme";

import { AppText } from "./app-text";
import { IconButton } from "./button";

const MAX_TITLE_SCALE = 1.4;

interface HeaderProps {
  title: string;
  /** A tab has the settings gear, and the other kinds have a button that leaves them. */
  kind?: "tab" | "pushed" | "modal";
  actions?: ReactNode;
}

export function Header({ title, kind = "pushed", actions }: HeaderProps): ReactElement {
  return (
    <View style={[styles.header, kind === "tab" && styles.tabHeader]}>
      {kind === "pushed" && <IconButton label="Back" icon="back" onPress={navigateBack} />}
      {kind === "modal" && <IconButton label="Close" icon="close" onPress={navigateBack} />}
      <AppText
        role="heading"
        variant={kind === "tab" ? "title" : "heading"}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
      {kind === "tab" && <IconButton label="Settings" icon="settings" onPress={() => router.navigate("/settings")} />}
    </View>
  );
}

/** The frame of a screen: a header and a centred column, clear of the system bars and the keyboard. */
export function Screen({ children, ...headerProps }: HeaderProps & { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const paddingBottom = headerProps.kind === "tab" ? 0 : bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.column, { paddingTop: top, paddingBottom }]}>
        <Header {...headerProps} />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  header: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: 4, paddingHorizontal: 6 },
  tabHeader: { paddingLeft: SCREEN_PADDING },
  title: { flex: 1 },
});

import { type Href, router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { LockBadge } from "./lock-badge";
import { Touchable } from "./touchable";

interface LinkRowProps {
  href: Href;
  title: string;
  caption: string;
  leading?: ReactNode;
  isLocked?: boolean;
  children?: ReactNode;
}

/** A card that opens another screen. */
export function LinkRow({ href, title, caption, leading, isLocked, children }: LinkRowProps): ReactElement {
  return (
    <Touchable onPress={() => router.navigate(href)} style={[useTheme().cardStyle, styles.row]}>
      {leading}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
        {children}
      </View>
      {isLocked ? <LockBadge /> : <Icon name="next" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, padding: 10 },
  text: { flex: 1, gap: 2, paddingLeft: 4 },
});

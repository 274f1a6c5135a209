import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";

import { Icon } from "./icon";

export function LockBadge({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View
      role="img"
      aria-label="Locked"
      style={[styles.badge, { backgroundColor: useTheme().colors.background }, style]}
    >
      <Icon name="locked" size={16} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { padding: 6, borderRadius: 14 },
});

import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";

import { AppText } from "../common/app-text";
import { Icon, type IconName } from "../common/icon";
import { Touchable } from "../common/touchable";

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: "index", label: "Topics", icon: "topics" },
  { routeName: "dictionary", label: "Dictionary", icon: "dictionary" },
  { routeName: "saved", label: "Saved", icon: "saved" },
];
const MAX_LABEL_SCALE = 1.5;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? "accent" : "secondaryText";
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.indicator, { backgroundColor: isSelected ? colors.accentSurface : colors.card }]}>
              <Icon name={icon} color={color} />
            </View>
            <AppText variant="tag" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", justifyContent: "center", borderTopWidth: 1 },
  tab: { flex: 1, maxWidth: 180, alignItems: "center", gap: 2, paddingVertical: 6 },
  indicator: { paddingHorizontal: 18, paddingVertical: 3, borderRadius: 15 },
});

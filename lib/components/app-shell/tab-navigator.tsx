import { TabList, Tabs, TabSlot, TabTrigger, useTabTrigger } from "expo-router/ui";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@/lib/contexts/theme-context";

import { AppText } from "../common/app-text";
import { Icon, type IconName } from "../common/icon";
import { Touchable } from "../common/touchable";

const TABS: { href: string; label: string; icon: IconName }[] = [
  { href: "/", label: "Topics", icon: "topics" },
  { href: "/dictionary", label: "Dictionary", icon: "dictionary" },
  { href: "/saved", label: "Saved", icon: "saved" },
];
const MAX_LABEL_SCALE = 1.5;

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs>
      <TabSlot style={styles.slot} />
      <TabList
        role="tablist"
        style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: bottom }]}
      >
        {TABS.map(({ href, label, icon }) => (
          <TabTrigger key={href} name={label} href={href} asChild>
            <TabButton label={label} icon={icon} />
          </TabTrigger>
        ))}
      </TabList>
    </Tabs>
  );
}

function TabButton({ label, icon }: { label: string; icon: IconName }): ReactElement {
  const { trigger, switchTab } = useTabTrigger({ name: label });
  const isFocused = trigger?.isFocused;
  const { colors } = useTheme();
  const color = isFocused ? "accent" : "secondaryText";
  return (
    <Touchable role="tab" aria-selected={isFocused} onPress={() => switchTab(label, {})} style={styles.tab}>
      <View style={[styles.indicator, { backgroundColor: isFocused ? colors.accentSurface : colors.card }]}>
        <Icon name={icon} color={color} />
      </View>
      <AppText variant="tag" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, flexShrink: 1 },
  bar: { justifyContent: "center", borderTopWidth: 1 },
  tab: { flex: 1, maxWidth: 180, alignItems: "center", gap: 2, paddingVertical: 6 },
  indicator: { paddingHorizontal: 18, paddingVertical: 3, borderRadius: 15 },
});

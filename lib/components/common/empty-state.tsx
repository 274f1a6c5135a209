import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The button for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors.accentSurface }]}>
        <Icon name={icon} size={36} color="accent" />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 10, padding: 24 },
  badge: { padding: 18, borderRadius: 36 },
  message: { maxWidth: 360, marginBottom: 6 },
});

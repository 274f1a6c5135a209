import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";
import { LOCKED_OPACITY } from "@/lib/theme";

import { Icon } from "./icon";
import { LockBadge } from "./lock-badge";
import { Touchable } from "./touchable";

interface RadioCardProps {
  isSelected: boolean;
  isLocked?: boolean;
  onSelect: () => void;
  children: ReactNode;
}

export function RadioCard({ isSelected, isLocked, onSelect, children }: RadioCardProps): ReactElement {
  const { colors, cardStyle } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        cardStyle,
        styles.card,
        isSelected && { borderColor: colors.accent, backgroundColor: colors.accentSurface },
        isLocked && styles.locked,
      ]}
    >
      <View style={styles.content}>{children}</View>
      {isLocked ? <LockBadge /> : <Icon name={isSelected ? "checked" : "unchecked"} color="accent" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 14, paddingVertical: 8 },
  content: { flex: 1 },
  locked: { opacity: LOCKED_OPACITY },
});

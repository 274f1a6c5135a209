import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";
import { CARD_RADIUS } from "@/lib/theme";

import { MixedText } from "./georgian-text";
import { Icon, type IconName } from "./icon";

interface NoteProps {
  text: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Note({ text, icon = "advice", children }: NoteProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.note, { backgroundColor: colors.noteSurface }]}>
      <Icon name={icon} size={20} color="accent" />
      <View style={styles.content}>
        <MixedText variant="caption">{text}</MixedText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: 10, padding: 12, borderRadius: CARD_RADIUS },
  content: { flex: 1, gap: 8 },
});

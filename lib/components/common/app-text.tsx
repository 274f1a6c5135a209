import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";
import { type ColorName, FONT_FAMILIES } from "@/lib/theme";

export interface AppTextProps extends TextProps {
  variant?: keyof typeof styles;
  color?: ColorName;
  isCentered?: boolean;
}

const MAX_FONT_SCALE = 2;

export function AppText({ variant = "body", color = "text", isCentered, style, ...props }: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles[variant], { color: colors[color] }, isCentered && { textAlign: "center" }, style]}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 19, lineHeight: 25 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 17 },
});

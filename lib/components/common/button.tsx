import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";
import { type ColorName, MIN_TARGET_SIZE } from "@/lib/theme";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Spinner } from "./spinner";
import { Touchable, type TouchableProps } from "./touchable";

const VARIANTS = {
  filled: { background: "accent", foreground: "onAccent" },
  tonal: { background: "accentSurface", foreground: "accent" },
  plain: { background: null, foreground: "accent" },
  quiet: { background: null, foreground: "secondaryText" },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** Shows a spinner instead of the icon. */
  isBusy?: boolean;
}

function useVariantColors(variant: ButtonVariant): { backgroundColor?: string; foreground: ColorName } {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return { backgroundColor: background === null ? undefined : colors[background], foreground };
}

export function Button({ label, icon, variant = "filled", isBusy, style, ...props }: ButtonProps): ReactElement {
  const { backgroundColor, foreground } = useVariantColors(variant);
  return (
    <Touchable disabled={isBusy} aria-busy={isBusy} {...props} style={[styles.button, { backgroundColor }, style]}>
      {isBusy ? <Spinner color={foreground} /> : icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="label" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends ButtonProps {
  icon: IconName;
  size?: number;
}

/** A round button whose `label` is for screen readers. */
export function IconButton({
  label,
  icon,
  variant = "quiet",
  size = MIN_TARGET_SIZE,
  isBusy,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { backgroundColor, foreground } = useVariantColors(variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      style={[styles.iconButton, { backgroundColor, width: size, height: size, borderRadius: size / 2 }, style]}
    >
      {isBusy ? <Spinner color={foreground} /> : <Icon name={icon} size={Math.max(24, size / 2)} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 10,
    borderRadius: 24,
  },
  label: { flexShrink: 1 },
  iconButton: { alignItems: "center", justifyContent: "center" },
});

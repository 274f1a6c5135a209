import type { ReactElement } from "react";
import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";
import { useDoubleTapFilter } from "@/lib/hooks/use-double-tap-filter";
import { MIN_TARGET_SIZE } from "@/lib/theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, with a ripple on Android and a fade elsewhere. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const handlePress = useDoubleTapFilter(onPress);
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      onPress={handlePress}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && Platform.OS !== "android" && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, overflow: "hidden", outlineOffset: -2 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

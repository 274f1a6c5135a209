import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";
import { FONT_FAMILIES } from "@/lib/theme";

import { AppText } from "../common/app-text";

// BottomSheetTextInput lifts the sheet above a phone's keyboard, but throws on blur in a browser.
const Input = Platform.OS === "web" ? TextInput : BottomSheetTextInput;

interface SheetTextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function SheetTextField({ label, hint, error, ...props }: SheetTextFieldProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = error === undefined ? colors.inputBorder : colors.error;
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      </View>
      <Input
        aria-label={label}
        disableFullscreenUI
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { color: colors.text, backgroundColor: colors.card, borderColor },
        ]}
      />
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  labels: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", justifyContent: "space-between" },
  input: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: 12,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 88, maxHeight: 140, textAlignVertical: "top" },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "./button";

interface ChoiceGroupProps<Value> {
  label: string;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among pills, which wrap at large text sizes. */
export function ChoiceGroup<Value>({ label, choices, value, onChange }: ChoiceGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => (
        <Button
          key={choice.label}
          role="radio"
          aria-checked={choice.value === value}
          label={choice.label}
          variant={choice.value === value ? "filled" : "tonal"}
          onPress={() => onChange(choice.value)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  choice: { flexGrow: 1, minHeight: 44, paddingHorizontal: 6 },
});

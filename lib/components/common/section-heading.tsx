import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./app-text";

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="label" color="accent" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 10 },
});

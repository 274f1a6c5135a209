import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";
import type { ColorName } from "@/lib/theme";

/** A decorative spinner inside a control that is marked as busy. */
export function Spinner({ color }: { color: ColorName }): ReactElement {
  return <ActivityIndicator aria-hidden color={useTheme().colors[color]} />;
}

export function LoadingState(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      <Spinner color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 32 },
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";

import { AppText } from "../common/app-text";
import { Icon } from "../common/icon";
import { SectionHeading } from "../common/section-heading";
import { Touchable } from "../common/touchable";

interface SettingsRowProps {
  title: string;
  caption?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Controls beneath the text. */
  children?: ReactNode;
}

export function SettingsRow({ title, caption, trailing, onPress, children }: SettingsRowProps): ReactElement {
  const style = [styles.row, { borderColor: useTheme().colors.border }];
  const content = (
    <View style={styles.line}>
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="next" />)}
    </View>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>
      {content}
      {children}
    </View>
  );
}

/** Rows on one card under a heading. */
export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <View style={useTheme().cardStyle}>
        <View style={styles.rows}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The card clips the first row's top border.
  rows: { marginTop: -1 },
  row: {
    minHeight: 54,
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderTopWidth: 1,
  },
  line: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { openSheet } from "@/lib/hooks/use-sheet-store";
import type { ReportTarget } from "@/lib/reports/schema";

import { AppText } from "../common/app-text";
import { Icon } from "../common/icon";
import { Touchable } from "../common/touchable";

export function ReportButton({ target }: { target: ReportTarget }): ReactElement {
  return (
    <Touchable onPress={() => openSheet({ kind: "report", target })} style={styles.button}>
      <Icon name="report" size={18} />
      <AppText variant="caption" color="secondaryText">
        Report a problem
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingRight: 8,
    borderRadius: 8,
  },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/lib/contexts/theme-context";
import { formatMegabytes } from "@/lib/download/sizes";
import { useDownloadStatus } from "@/lib/hooks/use-download";

import { AppText } from "../common/app-text";

export function DownloadProgress(): ReactNode {
  const { colors } = useTheme();
  const { snapshot, isUnfinished } = useDownloadStatus();
  const { bytesDone, bytesTotal } = snapshot.context;
  if (!isUnfinished || bytesDone === bytesTotal) {
    return null;
  }
  const percent = Math.floor((bytesDone / bytesTotal) * 100);
  return (
    <View style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label="Audio download"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.accentSurface }]}
      >
        <View style={{ width: `${percent}%`, backgroundColor: colors.accent }} />
      </View>
      <AppText variant="caption" color="secondaryText">
        {`${formatMegabytes(bytesDone)} of ${formatMegabytes(bytesTotal)} MB`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 4, marginTop: 4 },
  track: { height: 8, flexDirection: "row", borderRadius: 4, overflow: "hidden" },
});

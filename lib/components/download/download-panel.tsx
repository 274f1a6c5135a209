import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useRuntime } from "@/lib/contexts/runtime-context";
import { useAccess } from "@/lib/hooks/use-access";
import { useDownloadStatus } from "@/lib/hooks/use-download";
import { openSheet } from "@/lib/hooks/use-sheet-store";
import { PREMIUM_FEATURE } from "@/lib/premium/access";

import { Button } from "../common/button";
import { SettingsRow } from "../settings/settings-row";
import { DownloadProgress } from "./download-progress";

export function DownloadPanel(): ReactElement {
  const { download } = useRuntime();
  const { title, detail, snapshot, isOutdated } = useDownloadStatus();
  const { isLocked, guardAction } = useAccess(PREMIUM_FEATURE);
  const {
    value: state,
    context: { reason },
  } = snapshot;
  const canPause = state === "downloading" || (state === "paused" && reason !== "user");
  const startDownload = guardAction(() => download.send({ type: "START" }));

  return (
    <SettingsRow title={title} caption={detail}>
      <DownloadProgress />
      <View style={styles.buttons}>
        {state === "none" && (
          <Button label="Download" icon={isLocked ? "locked" : "download"} onPress={startDownload} />
        )}
        {isOutdated && <Button label="Update" icon="download" onPress={startDownload} />}
        {state === "failed" && <Button label="Retry" icon="retry" onPress={startDownload} />}
        {reason === "cellular" && (
          <Button label="Use mobile data" onPress={() => download.send({ type: "ALLOW_CELLULAR" })} />
        )}
        {reason === "user" && <Button label="Resume" icon="resume" onPress={startDownload} />}
        {canPause && (
          <Button label="Pause" icon="pause" variant="tonal" onPress={() => download.send({ type: "PAUSE" })} />
        )}
        {state !== "none" && (
          <Button label="Delete" icon="delete" variant="plain" onPress={() => openSheet({ kind: "delete-download" })} />
        )}
      </View>
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});

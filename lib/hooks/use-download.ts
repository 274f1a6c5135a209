import { useSelector } from "@xstate/react";

import { useRuntime } from "../contexts/runtime-context";
import type { DownloadSnapshot } from "../download/download-machine";
import { describeDownload, type DownloadMessage } from "../download/download-messages";
import { useCatalog } from "./use-pack";

interface DownloadStatus extends DownloadMessage {
  snapshot: DownloadSnapshot;
  isUnfinished: boolean;
  isOutdated: boolean;
}

export function useDownloadStatus(): DownloadStatus {
  const snapshot = useSelector(useRuntime().download, (current) => current);
  return {
    ...describeDownload(snapshot, useCatalog().audioArchiveBytes),
    snapshot,
    isUnfinished: !snapshot.matches("none") && !snapshot.matches("ready"),
    isOutdated: snapshot.matches("ready") && snapshot.context.updateBytes > 0,
  };
}

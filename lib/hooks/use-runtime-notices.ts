import { useSelector } from "@xstate/react";
import { useEffect } from "react";

import { useRuntime } from "../contexts/runtime-context";
import { describeDownload } from "../download/download-messages";
import { showToast } from "../toasts";
import { closeSheets, openSheet } from "./use-sheet-store";

/** Tells the user what playback and the download need from them, on whichever screen is open. */
export function useRuntimeNotices(): void {
  const { playback, download, packs } = useRuntime();
  const downloadReason = useSelector(download, ({ context }) => context.reason);

  useEffect(() => {
    const subscription = playback.on("failed", () => showToast("Audio needs a connection or the offline download."));
    return () => subscription.unsubscribe();
  }, [playback]);

  useEffect(() => {
    if (downloadReason === "cellular") {
      openSheet({ kind: "cellular-download" });
      return () => closeSheets(["cellular-download"]);
    }
    if (downloadReason === "space") {
      showToast(describeDownload(download.getSnapshot(), packs.getState().catalog.audioArchiveBytes).detail);
    }
  }, [downloadReason, download, packs]);
}

import type { DownloadSnapshot } from "./download-machine";
import { formatMegabytes, getRequiredBytes } from "./sizes";

export interface DownloadMessage {
  title: string;
  detail: string;
}

const REASON_MESSAGES = {
  user: { title: "Download paused", detail: "The audio downloaded so far already plays offline." },
  connection: { title: "Waiting for a connection", detail: "The download will carry on by itself." },
  cellular: { title: "Waiting for Wi-Fi", detail: "The download began on Wi-Fi, so it isn’t using your mobile data." },
  damaged: { title: "Download failed", detail: "Part of the audio arrived damaged. A retry keeps the good part." },
  disk: {
    title: "Download failed",
    detail: "The audio couldn’t be saved. Free up some storage, then retry. Nothing has been lost.",
  },
  missing: {
    title: "Some audio is missing",
    detail: "Files were removed from this phone. A retry fetches only those.",
  },
};

/** Describes the download to the user. `archiveBytes` is the size of a first download. */
export function describeDownload({ value: state, context }: DownloadSnapshot, archiveBytes: number): DownloadMessage {
  const { reason, updateBytes, bytesTotal } = context;
  if (reason === "space") {
    return {
      title: "Not enough storage",
      detail: `The download needs more than ${formatMegabytes(getRequiredBytes(archiveBytes))} MB of free storage.`,
    };
  }
  if (reason !== null) {
    return REASON_MESSAGES[reason];
  }
  if (state === "downloading") {
    return { title: "Downloading audio", detail: "Keep the app open. You can browse meanwhile." };
  }
  if (state === "none") {
    return {
      title: "Not downloaded",
      detail: `Get all the audio (${formatMegabytes(archiveBytes)} MB) to listen without a connection.`,
    };
  }
  return updateBytes > 0
    ? {
        title: "Update available",
        detail: `New and corrected phrases need ${formatMegabytes(updateBytes)} MB of audio.`,
      }
    : { title: "Ready for offline use", detail: `All the audio is on this phone (${formatMegabytes(bytesTotal)} MB).` };
}

import type { FileStore } from "../files/file-store";
import type { ServerClient } from "../network/server-client";
import type { DownloadActor } from "./download-machine";

/** Returns the clip's local file if the download has it, finished or not, and otherwise its stream. */
export async function resolveClipUri(
  audioKey: string,
  { download, fileStore, server }: { download: DownloadActor; fileStore: FileStore; server: ServerClient },
): Promise<string> {
  if (!download.getSnapshot().matches("none")) {
    const fileUri = await fileStore.getFileUri("audio", audioKey);
    if (fileUri !== null) {
      return fileUri;
    }
  }
  if (download.getSnapshot().matches("ready")) {
    download.send({ type: "VERIFY" });
  }
  return server.getClipUrl(audioKey);
}

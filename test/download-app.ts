import { createHash } from "node:crypto";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { resolveClipUri } from "@/lib/download/clip-uri";
import { describeDownload } from "@/lib/download/download-messages";
import { DOWNLOAD_FORMAT } from "@/lib/download/download-record";
import { startDownloadActor } from "@/lib/download/start-download";
import type { FileStore } from "@/lib/files/file-store";
import { createServerClient } from "@/lib/network/server-client";
import { ACTIVE_VERSION_FORMAT, openPackStore } from "@/lib/pack/pack-store";
import type { Pack } from "@/lib/pack/schema";
import { ENTITLEMENT_FORMAT } from "@/lib/premium/entitlement";
import { createPremiumStore } from "@/lib/premium/premium-store";
import { openPersistedStore } from "@/lib/storage/persisted-store";
import type { KeyValueStorage } from "@/lib/storage/stored-format";

export type DownloadApp = Awaited<ReturnType<typeof startDownloadApp>>;

interface AppOptions {
  pack: Pack;
  serverUrl: string;
  storage: KeyValueStorage;
  fileStore: FileStore;
}

export function createEntitlement(premium: boolean) {
  return { premium, plan: null, checkedAt: new Date().toISOString() };
}

export async function computeSha256(bytes: Uint8Array): Promise<ArrayBuffer> {
  return new Uint8Array(createHash("sha256").update(bytes).digest()).buffer;
}

/** Starts the pack store and the download, connected as in `startRuntime`. */
export async function startDownloadApp({ pack, serverUrl, storage, fileStore }: AppOptions) {
  const entitlement = await openPersistedStore(storage, ENTITLEMENT_FORMAT);
  const activeVersion = await openPersistedStore(storage, ACTIVE_VERSION_FORMAT);
  const record = await openPersistedStore(storage, DOWNLOAD_FORMAT);
  const server = createServerClient(serverUrl);
  const bundledPack = { catalog: pack, loadPack: async () => pack };
  const packs = await openPackStore({ bundledPack, activeVersion, fileStore, server });
  const premium = createPremiumStore(entitlement, null);
  const download = startDownloadActor({ record, premium, packs, fileStore, server, computeSha256 });

  const isIdle = () => download.getSnapshot().status !== "active" || !download.getSnapshot().matches("downloading");

  /** Waits for `isIdle`, and for the work on the in-memory disk and storage to finish. */
  async function waitForIdle() {
    await yieldToEventLoop();
    while (!isIdle()) {
      await new Promise<void>((resolve) => download.subscribe({ next: () => resolve(), complete: resolve }));
      await yieldToEventLoop();
    }
  }

  return {
    packs,
    download,
    /** Returns whether the transfer has ended or the app was killed. */
    isIdle,
    waitForIdle,
    async sendAndWait(event: Parameters<typeof download.send>[0]) {
      download.send(event);
      await waitForIdle();
    },
    async checkForUpdate() {
      await packs.checkForUpdate();
      await yieldToEventLoop();
    },
    async setPremium(isPremium: boolean) {
      await entitlement.updateValue(() => createEntitlement(isPremium));
      await yieldToEventLoop();
    },
    /** Returns the state and its reason, as in "ready" or "paused: user". */
    getStatus() {
      const { value, context } = download.getSnapshot();
      return context.reason ? `${value}: ${context.reason}` : value;
    },
    getContext: () => download.getSnapshot().context,
    getMessage: () => describeDownload(download.getSnapshot(), packs.getState().catalog.audioArchiveBytes),
    getActiveVersion: () => packs.getState().catalog.version,
    resolveClipUri: (audioKey: string) => resolveClipUri(audioKey, { download, fileStore, server }),
  };
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";

import { resolveClipUri } from "../download/clip-uri";
import type { DownloadActor } from "../download/download-machine";
import { DOWNLOAD_FORMAT } from "../download/download-record";
import { startDownloadActor } from "../download/start-download";
import { logFailure } from "../log";
import { startConnectionMonitor } from "../network/connection-monitor";
import { createServerClient } from "../network/server-client";
import { bundledPack } from "../pack/bundled-pack";
import { ACTIVE_VERSION_FORMAT, openPackStore, type PackStore } from "../pack/pack-store";
import type { PlaybackActor } from "../playback/playback-machine";
import { startPlaybackActor } from "../playback/start-playback";
import type { BillingService } from "../premium/billing-service";
import { ENTITLEMENT_FORMAT } from "../premium/entitlement";
import { createPremiumStore, type PremiumStore } from "../premium/premium-store";
import { createReportQueue, type ReportQueue, REPORTS_FORMAT } from "../reports/report-queue";
import { SAVED_ITEMS_FORMAT, type SavedItem } from "../saved/saved-items";
import { type Settings, SETTINGS_FORMAT } from "../settings/settings";
import { openPersistedStore, type PersistedStore } from "../storage/persisted-store";
import type { AppServices } from "./app-services";

/** The app's state and long-running work, which outlive every screen. */
export interface Runtime {
  billing: BillingService | null;
  premium: PremiumStore;
  settings: PersistedStore<Settings>;
  savedItems: PersistedStore<SavedItem[]>;
  reports: ReportQueue;
  packs: PackStore;
  download: DownloadActor;
  playback: PlaybackActor;
}

/** Reads the stored state and starts the background work. It waits for neither the network nor billing. */
export async function startRuntime({ serverUrl, fileStore, billing }: AppServices): Promise<Runtime> {
  const [settings, savedItems, entitlement, storedReports, activeVersion, downloadRecord] = await Promise.all([
    openPersistedStore(AsyncStorage, SETTINGS_FORMAT),
    openPersistedStore(AsyncStorage, SAVED_ITEMS_FORMAT),
    openPersistedStore(AsyncStorage, ENTITLEMENT_FORMAT),
    openPersistedStore(AsyncStorage, REPORTS_FORMAT),
    openPersistedStore(AsyncStorage, ACTIVE_VERSION_FORMAT),
    openPersistedStore(AsyncStorage, DOWNLOAD_FORMAT),
  ]);
  const server = createServerClient(serverUrl);
  const packs = await openPackStore({ bundledPack, activeVersion, fileStore, server });
  const premium = createPremiumStore(entitlement, billing);
  const download = startDownloadActor({
    record: downloadRecord,
    premium,
    packs,
    fileStore,
    server,
    computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  });
  const playback = startPlaybackActor(settings.getState, (audioKey) =>
    resolveClipUri(audioKey, { download, fileStore, server }),
  );

  const connection = startConnectionMonitor();
  const reports = createReportQueue(storedReports, server, () => connection.getState().isOnline);
  connection.subscribe(({ isCellular }) => {
    download.send({ type: "CONNECTION_CHANGED", isCellular });
    reports.sendQueuedReports();
    premium.refreshEntitlement().catch(logFailure("Refreshing the entitlement"));
  });
  packs.checkForUpdate().catch(logFailure("Checking for a newer pack"));

  return { billing, premium, settings, savedItems, reports, packs, download, playback };
}

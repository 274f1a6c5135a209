import { type Actor, createActor } from "xstate";

import { logFailure } from "../log";
import type { PackStore } from "../pack/pack-store";
import type { PremiumStore } from "../premium/premium-store";
import type { PersistedStore } from "../storage/persisted-store";
import { type ClipStorageDependencies, createClipStorage } from "./clip-storage";
import { type DownloadActor, downloadMachine } from "./download-machine";
import type { DownloadRecord } from "./download-record";

interface DownloadDependencies extends ClipStorageDependencies {
  record: PersistedStore<DownloadRecord>;
  premium: PremiumStore;
}

/** Starts the download machine in its stored state, and connects it to the packs and the subscription. */
export function startDownloadActor(dependencies: DownloadDependencies): Actor<typeof downloadMachine> {
  const { record, packs, premium } = dependencies;
  const { state, ...storedContext } = record.getState();
  const actor = createActor(downloadMachine, {
    input: { ...storedContext, clipStorage: createClipStorage(dependencies) },
  });
  actor.start().send({ type: "RESTORE", state });

  persistStateChanges(actor, record);
  pauseWithoutPremium(actor, premium);
  applyPackUpdates(actor, packs, premium);
  return actor;
}

/** Progress alone is not written, because resuming recounts it from the files. */
function persistStateChanges(actor: DownloadActor, record: PersistedStore<DownloadRecord>): void {
  actor.subscribe(({ value: state, context: { bytesDone, bytesTotal, version, reason, isCellularAllowed } }) => {
    if (state !== record.getState().state || reason !== record.getState().reason) {
      record
        .updateValue(() => ({ state, bytesDone, bytesTotal, version, reason, isCellularAllowed }))
        .catch(logFailure("Storing the download state"));
    }
  });
}

function pauseWithoutPremium(actor: DownloadActor, premium: PremiumStore): void {
  function pauseIfLapsed(): void {
    if (premium.getState().status === "inactive") {
      actor.send({ type: "PAUSE" });
    }
  }
  premium.subscribe(pauseIfLapsed);
  pauseIfLapsed();
}

/** A subscriber with a download keeps the active pack until the new clips are on disk. Others get the new pack at once. */
function applyPackUpdates(actor: DownloadActor, packs: PackStore, premium: PremiumStore): void {
  function activateUnlessDownloaded(): void {
    const { pendingPack } = packs.getState();
    if (pendingPack && (actor.getSnapshot().matches("none") || premium.getState().status === "inactive")) {
      packs.activatePack(pendingPack).catch(logFailure(`Activating pack version ${pendingPack.version}`));
    }
  }

  actor.subscribe(activateUnlessDownloaded);
  premium.subscribe(activateUnlessDownloaded);
  packs.subscribe((state, previousState) => {
    if (state.pendingPack !== previousState.pendingPack) {
      actor.send({ type: "VERIFY" });
      activateUnlessDownloaded();
    }
  });
}

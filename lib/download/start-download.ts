import { type Actor, createActor } from "xstate";

import { logFailure } from "../log";
import type { PackStore } from "../pack/pack-store";
import type { PremiumStore } from "../premium/premium-store";
import type { PersistedStore } from "../storage/persisted-store";
import { type ClipStorage, type ClipStorageDependencies, createClipStorage } from "./clip-storage";
import { type DownloadActor, downloadMachine } from "./download-machine";
import type { DownloadRecord } from "./download-record";

/** A change of progress alone is not written, because a launch recounts it from the files. */
const WRITE_TRIGGER_FIELDS = ["state", "reason", "version", "isCellularAllowed"] as const;

interface DownloadDependencies extends ClipStorageDependencies {
  record: PersistedStore<DownloadRecord>;
  premium: PremiumStore;
}

/** Starts the download machine in its stored state, and connects it to the packs and the subscription. */
export function startDownloadActor(dependencies: DownloadDependencies): Actor<typeof downloadMachine> {
  const { record, packs, premium } = dependencies;
  const { state, ...storedContext } = record.getState();
  const clipStorage = createClipStorage(dependencies);
  const actor = createActor(downloadMachine, { input: { ...storedContext, clipStorage } });
  actor.start().send({ type: "RESTORE", state });

  persistStateChanges(actor, record);
  pauseOnLapse(actor, premium);
  applyPackUpdates(actor, clipStorage, packs, premium);
  return actor;
}

/** A missing entitlement is not a lapse: the stored one may have failed to load. */
function hasLapsed(premium: PremiumStore): boolean {
  return premium.getState().entitlement?.premium === false;
}

function persistStateChanges(actor: DownloadActor, record: PersistedStore<DownloadRecord>): void {
  actor.subscribe(({ value: state, context: { bytesDone, bytesTotal, version, reason, isCellularAllowed } }) => {
    const nextRecord = { state, bytesDone, bytesTotal, version, reason, isCellularAllowed };
    if (WRITE_TRIGGER_FIELDS.some((field) => nextRecord[field] !== record.getState()[field])) {
      record.updateValue(() => nextRecord).catch(logFailure("Storing the download state"));
    }
  });
}

function pauseOnLapse(actor: DownloadActor, premium: PremiumStore): void {
  function pauseIfLapsed(): void {
    if (hasLapsed(premium)) {
      actor.send({ type: "PAUSE" });
    }
  }
  premium.subscribe(pauseIfLapsed);
  pauseIfLapsed();
}

/** Tries the pending pack at launch, on its arrival, on a lapse and after a deletion. */
function applyPackUpdates(
  actor: DownloadActor,
  clipStorage: ClipStorage,
  packs: PackStore,
  premium: PremiumStore,
): void {
  function applyPendingPack(): void {
    if (packs.getState().pendingPack) {
      clipStorage.applyPendingPack(() => hasLapsed(premium)).catch(logFailure("Activating the pending pack"));
      actor.send({ type: "VERIFY" });
    }
  }

  packs.subscribe((state, previousState) => {
    if (state.pendingPack !== previousState.pendingPack) {
      applyPendingPack();
    }
  });
  premium.subscribe((state, previousState) => {
    if (state.entitlement?.premium !== previousState.entitlement?.premium) {
      applyPendingPack();
    }
  });
  actor.on("deleted", applyPendingPack);
  applyPendingPack();
}

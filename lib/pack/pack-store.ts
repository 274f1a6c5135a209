import * as z from "zod/mini";
import { createStore } from "zustand/vanilla";

import type { FileStore } from "../files/file-store";
import { logFailure } from "../log";
import type { ServerClient } from "../network/server-client";
import type { PersistedStore, ReadonlyStore } from "../storage/persisted-store";
import type { StoredFormat } from "../storage/stored-format";
import { createTaskQueue } from "../task-queue";
import { deleteOlderPackFiles, downloadPackFile, findLatestPackVersion, readPackFile } from "./pack-files";
import { createPhrasebook, type Phrasebook } from "./phrasebook";
import type { Catalog, Pack } from "./schema";

/** The version of the downloaded pack in use, or 0. */
export const ACTIVE_VERSION_FORMAT: StoredFormat<number> = {
  key: "alaverdi.pack",
  schema: z.int(),
  migrations: [],
  defaultValue: 0,
};

export interface PackSource {
  catalog: Catalog;
  loadPack(): Promise<Pack>;
}

interface PackState {
  /** The active pack's catalog, available from the first render. */
  catalog: Catalog;
  /** The active pack, once `loadActivePack` has resolved. */
  phrasebook: Phrasebook | null;
  /** A newer pack that is on disk but not active. */
  pendingPack: Pack | null;
}

export interface PackStore extends ReadonlyStore<PackState> {
  loadActivePack(): Promise<Pack>;
  /** Downloads the server's pack as `pendingPack` if it is newer. */
  checkForUpdate(): Promise<void>;
  /** Makes `pack` active, now and at later launches, if it is newer than the active one. */
  activatePack(pack: Pack): Promise<void>;
}

interface PackStoreDependencies {
  bundledPack: PackSource;
  activeVersion: PersistedStore<number>;
  fileStore: FileStore;
  server: ServerClient;
}

export async function openPackStore(dependencies: PackStoreDependencies): Promise<PackStore> {
  const { activeVersion, fileStore, server } = dependencies;
  const source = await selectPackSource(dependencies);
  const storedPendingPack = await readPendingPack(fileStore, source.catalog.version);
  const { setState, ...store } = createStore<PackState>(() => ({
    catalog: source.catalog,
    phrasebook: null,
    pendingPack: storedPendingPack,
  }));
  const enqueueSwap = createTaskQueue();
  const enqueueCheck = createTaskQueue();

  function deleteOlderPacks(): Promise<void> {
    return deleteOlderPackFiles(fileStore, store.getState().catalog.version).catch(logFailure("Deleting older packs"));
  }

  void deleteOlderPacks();

  return {
    ...store,

    loadActivePack: () =>
      enqueueSwap(async () => {
        const phrasebook = store.getState().phrasebook ?? createPhrasebook(await source.loadPack());
        setState({ phrasebook });
        return phrasebook.pack;
      }),

    checkForUpdate: () =>
      enqueueCheck(async () => {
        const { version } = await server.fetchContentVersion();
        const { catalog, pendingPack } = store.getState();
        if (version > (pendingPack ?? catalog).version) {
          setState({ pendingPack: await downloadPackFile(fileStore, server, version) });
        }
      }),

    activatePack: (pack) =>
      enqueueSwap(async () => {
        if (pack.version <= store.getState().catalog.version) {
          return;
        }
        await activeVersion.updateValue(() => pack.version);
        setState(({ pendingPack }) => ({
          catalog: pack,
          phrasebook: createPhrasebook(pack),
          pendingPack: pendingPack === pack ? null : pendingPack,
        }));
        await deleteOlderPacks();
      }),
  };
}

async function selectPackSource({ bundledPack, activeVersion, fileStore }: PackStoreDependencies): Promise<PackSource> {
  if (activeVersion.getState() <= bundledPack.catalog.version) {
    return bundledPack;
  }
  try {
    const pack = await readPackFile(fileStore, activeVersion.getState());
    return { catalog: pack, loadPack: () => Promise.resolve(pack) };
  } catch (error) {
    logFailure(`Reading pack version ${activeVersion.getState()}`)(error);
    return bundledPack;
  }
}

/** An interrupted update must find its pack at launch, or its clips would count as unused. */
async function readPendingPack(fileStore: FileStore, activeVersion: number): Promise<Pack | null> {
  try {
    const latestVersion = await findLatestPackVersion(fileStore);
    return latestVersion > activeVersion ? await readPackFile(fileStore, latestVersion) : null;
  } catch (error) {
    logFailure("Reading the pending pack")(error);
    return null;
  }
}

import packFixture from "@/test/fixtures/pack-v1.json";
import storageFixture from "@/test/fixtures/storage-v1.json";
import { createMemoryStorage } from "@/test/memory-storage";

import { DOWNLOAD_FORMAT } from "../download/download-record";
import type { FileStore } from "../files/file-store";
import { readPackFile } from "../pack/pack-files";
import { ACTIVE_VERSION_FORMAT } from "../pack/pack-store";
import { packSchema } from "../pack/schema";
import { ENTITLEMENT_FORMAT } from "../premium/entitlement";
import { REPORTS_FORMAT } from "../reports/report-queue";
import { SAVED_ITEMS_FORMAT } from "../saved/saved-items";
import { SETTINGS_FORMAT } from "../settings/settings";
import { readStoredValue, type StoredFormat } from "./stored-format";

// The fixtures represent data on installed phones. When a format changes, add a migration and leave them unchanged.
const FORMATS: [keyof typeof storageFixture, StoredFormat<unknown>][] = [
  ["alaverdi.settings", SETTINGS_FORMAT],
  ["alaverdi.saved", SAVED_ITEMS_FORMAT],
  ["alaverdi.entitlement", ENTITLEMENT_FORMAT],
  ["alaverdi.reports", REPORTS_FORMAT],
  ["alaverdi.pack", ACTIVE_VERSION_FORMAT],
  ["alaverdi.download", DOWNLOAD_FORMAT],
];

describe("storage in format version 1", () => {
  it.each(FORMATS)("opens %s without loss", async (key, format) => {
    const storage = createMemoryStorage({ [key]: JSON.stringify(storageFixture[key]) });

    expect(await readStoredValue(storage, format)).toEqual(storageFixture[key].data);
  });

  it.each([
    ["alaverdi.saved", SAVED_ITEMS_FORMAT],
    ["alaverdi.reports", REPORTS_FORMAT],
  ] as const)("drops only the invalid entry of %s", async (key, format) => {
    const { formatVersion, data } = storageFixture[key];
    const storage = createMemoryStorage({ [key]: JSON.stringify({ formatVersion, data: [{ id: 7 }, ...data] }) });

    expect(await readStoredValue<unknown>(storage, format)).toEqual(data);
  });
});

describe("a pack in format version 1", () => {
  it("passes validation without loss", () => {
    expect(packSchema.parse(packFixture)).toEqual(packFixture);
  });

  it("opens from a downloaded file without loss", async () => {
    const fileStore: Partial<FileStore> = { readText: async () => JSON.stringify(packFixture) };

    expect(await readPackFile(fileStore as FileStore, packFixture.version)).toEqual(packFixture);
  });
});

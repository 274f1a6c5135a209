import * as z from "zod/mini";

import type { StoredFormat } from "../storage/stored-format";

const downloadRecordSchema = z.object({
  state: z.enum(["none", "downloading", "paused", "ready", "failed"]),
  bytesDone: z.number(),
  bytesTotal: z.number(),
  /** The highest pack version whose clips have all been on disk. */
  version: z.int(),
  /** Why the download is paused, has failed or did not start. An automatic retry keeps it until a clip arrives. */
  reason: z.nullable(z.enum(["user", "connection", "cellular", "space", "damaged", "disk", "missing"])),
  isCellularAllowed: z.boolean(),
});

export type DownloadRecord = z.infer<typeof downloadRecordSchema>;

export const DOWNLOAD_FORMAT: StoredFormat<DownloadRecord> = {
  key: "alaverdi.download",
  schema: downloadRecordSchema,
  migrations: [],
  defaultValue: { state: "none", bytesDone: 0, bytesTotal: 0, version: 0, reason: null, isCellularAllowed: false },
};

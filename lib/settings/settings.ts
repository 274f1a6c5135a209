import * as z from "zod/mini";

import type { StoredFormat } from "../storage/stored-format";

export const SLOW_RATES = [0.5, 0.6, 0.7, 0.8, 0.9];

// An invalid field falls back to its default and leaves the others as they are.
const settingsSchema = z.object({
  firstSpeed: z.catch(z.enum(["normal", "slow"]), "normal"),
  slowRate: z.catch(z.literal(SLOW_RATES), 0.7),
  showTranslit: z.catch(z.boolean(), true),
  hasOfferedDownload: z.catch(z.boolean(), false),
  /** Generated for the first report. */
  installId: z.catch(z.nullable(z.uuid()), null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_FORMAT: StoredFormat<Settings> = {
  key: "alaverdi.settings",
  schema: settingsSchema,
  migrations: [],
  defaultValue: settingsSchema.parse({}),
};

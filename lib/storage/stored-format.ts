import * as z from "zod/mini";

/** The part of AsyncStorage in use. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface StoredFormat<Value> {
  key: string;
  schema: z.ZodMiniType<Value>;
  /** `migrations[0]` converts format version 1 to 2, and so on. The current version is `migrations.length + 1`. */
  migrations: ((data: unknown) => unknown)[];
  defaultValue: Value;
}

const envelopeSchema = z.object({ formatVersion: z.int().check(z.positive()), data: z.unknown() });

/** Returns the schema of a list that drops its invalid entries and keeps the others. */
export function createLenientListSchema<Entry>(entrySchema: z.ZodMiniType<Entry>): z.ZodMiniType<Entry[]> {
  return z.pipe(
    z.array(z.catch(z.nullable(entrySchema), null)),
    z.transform((entries) => entries.filter((entry): entry is Entry => entry !== null)),
  );
}

/**
 * Reads, migrates and validates a value. Invalid text is copied to a backup key, and the default is returned.
 * Rejects when the stored value may be intact: the storage or a migration failed, or a newer app wrote it.
 */
export async function readStoredValue<Value>(storage: KeyValueStorage, format: StoredFormat<Value>): Promise<Value> {
  const text = await storage.getItem(format.key);
  if (text === null) {
    return format.defaultValue;
  }

  const envelope = parseEnvelope(text);
  if (envelope) {
    if (envelope.formatVersion > getFormatVersion(format)) {
      throw new Error(`"${format.key}" has the unsupported formatVersion ${envelope.formatVersion}.`);
    }
    const pendingMigrations = format.migrations.slice(envelope.formatVersion - 1);
    const result = format.schema.safeParse(pendingMigrations.reduce((data, migrate) => migrate(data), envelope.data));
    if (result.success) {
      return result.data;
    }
  }
  await storage.setItem(`${format.key}.backup`, text);
  return format.defaultValue;
}

export function writeStoredValue<Value>(
  storage: KeyValueStorage,
  format: StoredFormat<Value>,
  data: Value,
): Promise<void> {
  return storage.setItem(format.key, JSON.stringify({ formatVersion: getFormatVersion(format), data }));
}

function getFormatVersion(format: Pick<StoredFormat<unknown>, "migrations">): number {
  return format.migrations.length + 1;
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

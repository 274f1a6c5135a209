import { existsSync } from "node:fs";

import { z } from "zod";

const environmentSchema = z.object({
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "Expected postgres://user:password@host:port/database.")
    .optional(),
  CONTENT_DIR: z.string().optional(),
  /** The comma-separated addresses or CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(",").map((address) => address.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "Expected an IP address or a CIDR range.")))
    .optional(),
  REPORTS_PER_MINUTE: z.coerce.number().int().positive().default(60),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Reads the settings from the process environment, then from `.env`. An empty value counts as unset. */
export function readEnvironment(): Environment {
  loadEnvironmentFile();
  const variables = Object.entries(process.env).filter(([, value]) => value !== "");
  const result = environmentSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join("\n"));
  }
  return result.data;
}

export function loadEnvironmentFile(): void {
  if (existsSync(".env")) {
    process.loadEnvFile();
  }
}

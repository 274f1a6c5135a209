import { z } from "zod";

import type { Pack } from "@/lib/pack/schema";

import { hashPack, type Release } from "../content/release";

const httpsUrlSchema = z.url().startsWith("https://");

/** Throws unless an app built with `pack` and `serverUrl` would find its clips on the server. */
export function assertStoreReady(pack: Pack, release: Release, serverUrl: string | undefined): void {
  if (!httpsUrlSchema.safeParse(serverUrl).success) {
    throw new Error("A store build needs EXPO_PUBLIC_SERVER_URL to be the server's https:// address.");
  }
  if (hashPack(pack) !== release.packHash) {
    throw new Error(`The content differs from published version ${release.version}. Run "npm run editor -- publish".`);
  }
}

import type { Pack } from "@/lib/pack/schema";
import { ContentProject } from "@/test/content-project";

import { hashPack, readRelease, type Release } from "../content/release";
import { assertStoreReady } from "./store-requirements";

const SERVER_URL = "https://api.example.com";

const project = new ContentProject();
let pack: Pack;
let release: Release;

beforeAll(async () => {
  pack = await project.buildPack();
  release = { version: 1, publishedAt: pack.publishedAt, packHash: hashPack(pack) };
});

describe("assertStoreReady", () => {
  it("accepts a published pack and an https address", () => {
    expect(() => assertStoreReady(pack, release, SERVER_URL)).not.toThrow();
  });

  it.each([undefined, "", "http://api.example.com", "api.example.com", "https://"])(
    "rejects the address %j in one line",
    (serverUrl) => {
      expect(() => assertStoreReady(pack, release, serverUrl)).toThrow(/^.*EXPO_PUBLIC_SERVER_URL.*$/);
    },
  );

  it("rejects a pack that has changed since its publication", () => {
    const changedPack = { ...pack, phrases: pack.phrases.slice(1) };

    expect(() => assertStoreReady(changedPack, release, SERVER_URL)).toThrow("differs from published version 1");
  });

  it("rejects a pack that was never published", () => {
    expect(() => assertStoreReady(pack, readRelease(project.sourceDirectory), SERVER_URL)).toThrow("editor -- publish");
  });
});

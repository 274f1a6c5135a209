import path from "node:path";

import { writeContentVersion, writePackFile } from "@/scripts/content/content-directory";
import { writeOutputFile } from "@/scripts/content/files";
import { buildServer } from "@/server/build-server";
import { getContentLayout } from "@/server/content-layout";
import { readEnvironment } from "@/server/environment";

import type { GeneratedPack } from "./generated-pack";
import { type Fault, type FaultProxy, type ProxiedRequest, startFaultProxy } from "./http-fault-proxy";
import { createTemporaryDirectory } from "./temporary-directory";

export type PackServer = ReturnType<typeof setUpPackServer>;

function isArchiveRequest(request: ProxiedRequest): boolean {
  return request.path.startsWith("/audio/archive/");
}

/** Runs the real server behind a fault proxy for the tests of one file. Each test starts with `firstPack` published. */
export function setUpPackServer(firstPack: GeneratedPack) {
  const writtenPacks = new Map<number, GeneratedPack>();
  let contentDirectory: string;
  let server: Awaited<ReturnType<typeof buildServer>>;
  let proxy: FaultProxy;

  function publishPack(generated: GeneratedPack) {
    if (writtenPacks.get(generated.pack.version) !== generated) {
      const { archiveDirectory } = getContentLayout(contentDirectory);
      writeOutputFile(path.join(archiveDirectory, generated.pack.audioArchiveKey), generated.archiveBytes);
      writePackFile(contentDirectory, generated.pack);
      writtenPacks.set(generated.pack.version, generated);
    }
    writeContentVersion(contentDirectory, generated.pack);
  }

  function setFaults(selectFault: FaultProxy["selectFault"]) {
    proxy.selectFault = selectFault;
  }

  function resetState() {
    publishPack(firstPack);
    setFaults(() => undefined);
    proxy.requests = [];
  }

  beforeAll(async () => {
    contentDirectory = createTemporaryDirectory();
    server = await buildServer({
      ...readEnvironment(),
      CONTENT_DIR: contentDirectory,
      DATABASE_URL: undefined,
      LOG_LEVEL: "silent",
    });
    await server.listen({ host: "127.0.0.1", port: 0 });
  });
  // With a proxy of its own, a test cannot receive a late request from the one before.
  beforeEach(async () => {
    proxy = await startFaultProxy(server.listeningOrigin);
    resetState();
  });
  afterEach(() => proxy.close());
  afterAll(() => server.close());

  return {
    firstPack,
    publishPack,
    resetState,
    setFaults,
    getUrl: () => proxy.url,
    clearFaults: () => setFaults(() => undefined),
    goOffline: () => setFaults(() => ({ type: "refuse" })),
    /** Applies each of `faults` to one archive request, in order. */
    queueArchiveFaults: (...faults: (Fault | undefined)[]) =>
      setFaults((request) => (isArchiveRequest(request) ? faults.shift() : undefined)),
    clearRequests: () => void (proxy.requests = []),
    getRequestPaths: () => proxy.requests.map((request) => request.path),
    getArchiveRequests: () => proxy.requests.filter(isArchiveRequest),
    getSentArchiveBytes: () =>
      proxy.requests.filter(isArchiveRequest).reduce((sum, { sentBytes }) => sum + sentBytes, 0),
  };
}

import { createArchive } from "@/scripts/content/archive";
import { hashBytes } from "@/scripts/content/hash";
import { computeSha256 } from "@/test/download-app";

import { formatKey } from "../pack/keys";
import { unpackClip } from "./unpack-clip";

const clipBytes = new Uint8Array(Buffer.from("PK\x03\x04 PK\x07\x08 PK\x01\x02".repeat(5)));
const audioKey = formatKey(hashBytes(clipBytes), "mp3");
const archive = createArchive(new Map([[audioKey, clipBytes]]));
const entryBytes = archive.bytes.slice(0, archive.entries[0].end);

it("unpacks a clip that contains zip signatures", async () => {
  expect(await unpackClip(entryBytes, audioKey, computeSha256)).toEqual(clipBytes);
});

it("returns the right clip or reports damage, whichever byte of the entry is flipped", async () => {
  const outcomes = new Set();
  for (const flippedIndex of entryBytes.keys()) {
    const flippedBytes = entryBytes.map((byte, index) => (index === flippedIndex ? byte ^ 0xff : byte));
    outcomes.add(await unpackClip(flippedBytes, audioKey, computeSha256).then(hashBytes, ({ kind }) => kind));
  }
  expect(outcomes).toEqual(new Set([hashBytes(clipBytes), "damaged"]));
});

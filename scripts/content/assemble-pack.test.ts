import { readFileSync } from "node:fs";
import path from "node:path";

import { unzipSync } from "fflate";

import type { Pack } from "@/lib/pack/schema";
import { TAXI_FILE } from "@/test/content-fixture";
import { ContentProject, getById } from "@/test/content-project";

import { hashBytes } from "./hash";

const builtProject = new ContentProject();
let pack: Pack;

beforeAll(async () => {
  pack = await builtProject.buildPack();
});

function buildEditedPack(file: string, oldText: string, newText: string) {
  const project = builtProject.clone();
  project.editSource(file, oldText, newText);
  return project.buildPack();
}

const listWordIds = ({ phrases }: Pack, id: string) => getById(phrases, id).tokens.map(({ wordId }) => wordId);
const listPremiumIds = ({ phrases }: Pack) => phrases.filter(({ isFree }) => !isFree).map(({ id }) => id);

describe("the pack", () => {
  it("gives a phrase its source fields, transliteration and tokens", () => {
    expect(getById(pack.phrases, "taxi-03")).toMatchObject({
      situationId: "taxi",
      english: "No, by taxi.",
      georgian: "არა, ტაქსით.",
      translit: "ara, t’aksit.",
      tokens: [
        { surface: "არა,", wordId: "ara" },
        { surface: "ტაქსით.", wordId: "taksi" },
      ],
      speaker: "them",
      register: "polite",
      note: 'The ending means "by".',
    });
  });

  it("gives a word its picture, its forms and the phrases that use any of them", () => {
    expect(getById(pack.words, "taksi")).toMatchObject({
      dictTopicId: "travel",
      imageKey: "noto-taxi",
      forms: [{ georgian: "ტაქსით", english: "by taxi" }],
      phraseIds: ["taxi-01", "taxi-03"],
    });
  });

  it("orders situations as topics.yaml does", () => {
    expect(pack.situations).toMatchObject([
      { id: "greetings", topicId: "basics", order: 0 },
      { id: "taxi", topicId: "city", order: 0 },
      { id: "help", topicId: "city", order: 1 },
    ]);
  });

  it("orders words by the Georgian alphabet", () => {
    expect(pack.words.map(({ georgian }) => georgian).join(" ")).toBe("არა არის გამარჯობა და და სად სასტუმრო ტაქსი ძმა");
  });

  it("pairs each filler of a pattern with the word in its slot", () => {
    expect(getById(pack.patterns, "where-is")).toMatchObject({
      slotIndex: 2,
      fillers: [
        { phraseId: "taxi-01", wordId: "taksi" },
        { phraseId: "taxi-02", wordId: "sastumro" },
      ],
    });
  });

  it("is the same in the modules that the app bundles", () => {
    const [catalog, phrases, words, patterns, archiveEntries] = ["catalog", "phrases", "words", "patterns", "archiveEntries"].map(
      (name) => JSON.parse(readFileSync(path.join(builtProject.buildDirectory, `pack/${name}.json`), "utf8")),
    );

    expect({ ...catalog, phrases, words, patterns, archiveEntries }).toEqual(pack);
  });
});

describe("senses", () => {
  it("apply in order when they are a list", () => {
    expect(listWordIds(pack, "taxi-04")).toEqual(["da-sister", "da-and", "dzma"]);
  });

  it("apply to every occurrence when they are one id", async () => {
    const editedPack = await buildEditedPack(TAXI_FILE, "[da-sister, da-and]", "da-and");

    expect(listWordIds(editedPack, "taxi-04")).toEqual(["da-and", "da-and", "dzma"]);
  });
});

describe("free phrases", () => {
  it("are the first three of a premium situation", () => {
    expect(listPremiumIds(pack)).toEqual(["taxi-04"]);
  });

  it.each([
    ["situation", TAXI_FILE, "advice:", "free: yes\nadvice:"],
    ["topic", "topics.yaml", "town", "town\n  free: yes"],
  ])("are all those of a free %s", async (_kind, file, oldText, newText) => {
    expect(listPremiumIds(await buildEditedPack(file, oldText, newText))).toEqual([]);
  });

  it('are not extended by "free: No"', async () => {
    expect(listPremiumIds(await buildEditedPack(TAXI_FILE, "advice:", "free: No\nadvice:"))).toEqual(["taxi-04"]);
  });
});

describe("the archive", () => {
  const readArchive = () => readFileSync(path.join(builtProject.outputDirectory, "archives", pack.audioArchiveKey));
  const hashPrefix = (bytes: Uint8Array) => hashBytes(bytes).slice(0, 20);

  it("has the key and the size that the pack states", () => {
    const archive = readArchive();

    expect(pack).toMatchObject({ audioArchiveKey: `${hashPrefix(archive)}.zip`, audioArchiveBytes: archive.length });
  });

  it("holds each clip of the pack once, named by its hash", () => {
    const audioKeys = [...new Set([...pack.phrases, ...pack.words].map(({ audioKey }) => audioKey))];

    const files = unzipSync(readArchive());

    expect(Object.keys(files).sort()).toEqual(audioKeys.sort());
    expect(Object.values(files).map((bytes) => `${hashPrefix(bytes)}.mp3`)).toEqual(Object.keys(files));
  });

  it("has one archive entry for each file", () => {
    expect(pack.archiveEntries.map(({ audioKey }) => audioKey)).toEqual(Object.keys(unzipSync(readArchive())));
  });

  it("has exactly a local header, the key and the clip in the range of each archive entry", () => {
    const archive = readArchive();

    for (const { audioKey, start, end } of pack.archiveEntries) {
      expect(archive.toString("latin1", start, start + 4)).toBe("PK\x03\x04");
      expect(archive.toString("latin1", start + 30, end)).toBe(audioKey + readFileSync(builtProject.getClipPath(audioKey), "latin1"));
    }
  });
});

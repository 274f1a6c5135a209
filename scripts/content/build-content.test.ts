import { readFileSync, rmSync, statSync, utimesSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { Pack } from "@/lib/pack/schema";
import { TAXI_FILE } from "@/test/content-fixture";
import { ContentProject, getById, hashDirectory } from "@/test/content-project";
import { runContentCli, startCliProcess } from "@/test/editor-process";
import { pollUntil } from "@/test/poll-until";

import { listFiles } from "./list-files";

const builtProject = new ContentProject();
let pack: Pack;
let project: ContentProject;

beforeAll(async () => {
  pack = await builtProject.buildPack();
});

beforeEach(() => {
  project = builtProject.clone();
});

describe("a build from nothing", () => {
  it("gives the same bytes in another directory, time zone and locale", async () => {
    const otherProject = new ContentProject();

    await runContentCli([], { ...otherProject, environment: { TZ: "Pacific/Kiritimati", LC_ALL: "tr_TR.UTF-8" } });

    expect(hashDirectory(otherProject.outputDirectory)).toEqual(hashDirectory(builtProject.outputDirectory));
  });

  it("gives a long phrase the same clip whatever was synthesised before it", async () => {
    const formatPhrase = (id: string, ending: string) =>
      `  - { id: ${id}, en: Long, ka: "${"სად არის სასტუმრო, ".repeat(3)}${ending}" }\n`;
    const phrases = [formatPhrase("long-01", "ძმა?"), formatPhrase("long-02", "ტაქსი?")];
    const audioKeys = [];
    for (const orderedPhrases of [phrases, phrases.toReversed()]) {
      const orderedProject = new ContentProject();
      orderedProject.editSource(TAXI_FILE, "phrases:\n", `phrases:\n${orderedPhrases.join("")}`);
      audioKeys.push(getById((await orderedProject.buildPack()).phrases, "long-01").audioKey);
    }

    expect(audioKeys[0]).toBe(audioKeys[1]);
  });

  // A change here gives every clip a new key, so every subscriber downloads all audio again.
  it("gives a phrase the same key on every machine", () => {
    expect(getById(pack.phrases, "greetings-01").audioKey).toBe("dced8d9e0d84eb357125.mp3");
  });
});

describe("a later build", () => {
  it("writes nothing when nothing has changed", async () => {
    const listModificationTimes = () => listFiles(builtProject.buildDirectory).map((file) => statSync(file).mtimeMs);
    const expectedTimes = listModificationTimes();

    await builtProject.buildPack();

    expect(listModificationTimes()).toEqual(expectedTimes);
  });

  it("builds no clip for changed English", async () => {
    project.editSource(TAXI_FILE, "No, by taxi.", "No, by cab.");

    expect((await runContentCli([], project)).stderr).toBe("Content is up to date.\n");
  });

  it("builds one clip for one changed phrase, with progress", async () => {
    project.editSource(TAXI_FILE, "არა, ტაქსით.", "ტაქსით, არა.");

    expect((await runContentCli([], project)).stderr).toMatch(/Clips .* 1\/1,/);
  });

  it("ends with the same files as a build from nothing", async () => {
    const freshProject = new ContentProject();
    for (const editedProject of [project, freshProject]) {
      editedProject.editSource(TAXI_FILE, "არა, ტაქსით.", "ტაქსით, არა.");
      editedProject.editSource("version.json", '"version": 0', '"version": 1');
      await editedProject.buildPack();
    }

    expect(hashDirectory(project.outputDirectory)).toEqual(hashDirectory(freshProject.outputDirectory));
  });

  it("keeps the previous output when the sources have an error", async () => {
    project.editSource(TAXI_FILE, "ტაქსით", "წყალი");

    await expect(project.buildPack()).rejects.toThrow("taxi.yaml:19: ");
    expect(hashDirectory(project.buildDirectory)).toEqual(hashDirectory(builtProject.buildDirectory));
  });

  it.each(["<<<<<<< HEAD", '{ "version": "one" }'])("names a version.json that contains %s", async (text) => {
    project.writeSources({ "version.json": text });

    await expect(project.buildPack()).rejects.toThrow("version.json: ");
  });
});

describe.each(["content/audio", "content/archives", "content/packs", "content/version.json", "pack"])("the output %s", (relativePath) => {
  // A copy is stale until it is built in its own directory.
  beforeEach(() => project.buildPack());

  it("is restored after deletion", async () => {
    rmSync(path.join(project.buildDirectory, relativePath), { recursive: true });

    await project.buildPack();

    expect(hashOutput(project)).toEqual(hashOutput(builtProject));
  });

  it("is restored after damage that keeps the file size", async () => {
    const outputPath = path.join(project.buildDirectory, relativePath);
    const file = listFiles(project.buildDirectory).find((filePath) => filePath.startsWith(outputPath))!;
    writeFileSync(file, readFileSync(file).reverse());
    // A write within the same clock tick as the build would keep the modification time.
    utimesSync(file, 0, 0);

    await project.buildPack();

    expect(hashOutput(project)).toEqual(hashOutput(builtProject));
  });
});

describe("a build recovers", () => {
  it.each(['[["', "{}"])("from a clip cache that contains %s", async (text) => {
    writeFileSync(path.join(project.buildDirectory, "clip-cache.json"), text);
    project.editSource(TAXI_FILE, "No, by taxi.", "No, by cab.");

    expect((await project.buildPack()).audioArchiveKey).toBe(pack.audioArchiveKey);
  });

  it("from being killed while writing clips", async () => {
    const killedProject = new ContentProject();
    const phrases = Array.from({ length: 25 }, (_, index) => `  - { id: long-${index}, en: Long, ka: ${"სად ".repeat(index + 1)}}\n`);
    killedProject.editSource(TAXI_FILE, "phrases:\n", `phrases:\n${phrases.join("")}`);
    const uninterruptedProject = killedProject.clone();
    const { child, result } = startCliProcess("content", [], killedProject);
    await pollUntil(() => listFiles(killedProject.outputDirectory).length > 0);
    child.kill("SIGKILL");
    await result;

    await Promise.all([killedProject.buildPack(), uninterruptedProject.buildPack()]);

    expect(hashOutput(killedProject)).toEqual(hashOutput(uninterruptedProject));
  });
});

function hashOutput({ outputDirectory, buildDirectory }: ContentProject) {
  return [outputDirectory, path.join(buildDirectory, "pack")].map(hashDirectory);
}

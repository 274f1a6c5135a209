import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { packSchema } from "@/lib/pack/schema";
import { CONTENT_FIXTURE, TAXI_FILE } from "@/test/content-fixture";
import { ContentProject, getById, hashDirectory } from "@/test/content-project";
import { runEditorCli } from "@/test/editor-process";
import { sendRequest } from "@/test/http-request";
import { type ServerProcess, startServerProcess } from "@/test/server-process";

import { readContentVersion, readCurrentPack } from "../content/content-directory";
import { listFiles } from "../content/list-files";
import { hashPack, readRelease } from "../content/release";

/** A project whose version 1 is published. Each test gets a copy. */
const publishedProject = new ContentProject();
let publishedFiles: Record<string, string>;
let project: ContentProject;
let liveDirectory: string;
let server: ServerProcess | undefined;

const getLiveDirectory = ({ directory }: ContentProject) => path.join(directory, "live");

function runPublish(sourceProject = project, contentDirectory = liveDirectory) {
  return runEditorCli(["publish"], { ...sourceProject, environment: { CONTENT_DIR: contentDirectory } });
}

function correctPhrase(georgian = "ტაქსით, არა.", sourceProject = project) {
  sourceProject.editSource(TAXI_FILE, "არა, ტაქსით.", georgian);
}

beforeAll(async () => {
  await runPublish(publishedProject, getLiveDirectory(publishedProject));
  publishedFiles = hashDirectory(getLiveDirectory(publishedProject));
});

beforeEach(() => {
  project = publishedProject.clone();
  liveDirectory = getLiveDirectory(project);
});

afterEach(() => server?.stop());

describe("the first publication", () => {
  it("records version 1 with its date and hash in the sources", () => {
    const pack = readCurrentPack(liveDirectory);

    expect(readRelease(project.sourceDirectory)).toEqual({
      version: 1,
      publishedAt: pack.publishedAt,
      packHash: hashPack(pack),
    });
  });

  it("has the same files as the next build", async () => {
    await project.buildPack();

    expect(hashDirectory(project.outputDirectory)).toEqual(publishedFiles);
  });
});

describe("publishing unchanged content", () => {
  it.each([
    ["nothing else has changed", () => {}],
    ["the directory is new", () => rmSync(liveDirectory, { recursive: true })],
    ["a published clip is damaged", () => writeFileSync(listFiles(path.join(liveDirectory, "audio"))[0]!, "")],
    ["version.json was not committed", () => project.writeSources({ "version.json": CONTENT_FIXTURE["version.json"] })],
  ])("ends with the same version and files when %s", async (_description, prepare) => {
    prepare();

    expect((await runPublish()).exitCode).toBe(0);
    expect(hashDirectory(liveDirectory)).toEqual(publishedFiles);
    expect(project.readSource("version.json")).toBe(publishedProject.readSource("version.json"));
  });
});

describe("publishing a correction", () => {
  it("makes version 2 live on a running server, with its audio", async () => {
    server = await startServerProcess({ CONTENT_DIR: liveDirectory });
    await sendRequest(server.url, "/content/version");
    correctPhrase("ტაქსით, არა.");

    await runPublish();

    expect((await sendRequest(server.url, "/content/version")).parseJson().version).toBe(2);
    const pack = packSchema.parse((await sendRequest(server.url, "/content/pack/2")).parseJson());
    const { georgian, audioKey } = getById(pack.phrases, "taxi-03");
    expect(georgian).toBe("ტაქსით, არა.");
    expect((await sendRequest(server.url, `/audio/${audioKey}`)).status).toBe(200);
    expect((await sendRequest(server.url, `/audio/archive/${pack.audioArchiveKey}`)).bytes.length).toBe(
      pack.audioArchiveBytes,
    );
  });

  it("keeps every clip, archive and pack of the previous version", async () => {
    correctPhrase();

    expect((await runPublish()).stdout).toContain("Version 2 is live");
    expect(hashDirectory(liveDirectory)).toMatchObject({ ...publishedFiles, "version.json": expect.any(String) });
  });

  it("stays at version 1 until every file is written", async () => {
    const blockedPath = path.join(liveDirectory, "packs/2.json.gz");
    mkdirSync(blockedPath);
    correctPhrase();

    await runPublish();
    expect(readContentVersion(liveDirectory)?.version).toBe(1);

    rmSync(blockedPath, { recursive: true });
    await runPublish();
    expect(readContentVersion(liveDirectory)?.version).toBe(2);
  });
});

describe("publishing is refused", () => {
  it("for content with an error", async () => {
    correctPhrase("Taxi.");

    expect(await runPublish()).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("taxi.yaml:19: ") });
    expect(hashDirectory(liveDirectory)).toEqual(publishedFiles);
  });

  it.each([
    ["lower the live version", "არა, ტაქსით."],
    ["change the live version", "ტაქსით."],
  ])("from an outdated checkout that would %s", async (_description, georgian) => {
    const outdatedProject = project.clone();
    correctPhrase(georgian, outdatedProject);
    correctPhrase();
    await runPublish();
    const expectedFiles = hashDirectory(liveDirectory);

    const result = await runPublish(outdatedProject);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("already serves version 2") });
    expect(hashDirectory(liveDirectory)).toEqual(expectedFiles);
  });

  it("without CONTENT_DIR", async () => {
    expect(await runPublish(project, "")).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Set CONTENT_DIR/),
    });
  });

  it("into the build directory", async () => {
    const result = await runPublish(project, project.outputDirectory);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^CONTENT_DIR must be outside/) });
  });
});

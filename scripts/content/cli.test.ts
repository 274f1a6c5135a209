import { existsSync } from "node:fs";
import path from "node:path";

import { TAXI_FILE, WORDS_FILE } from "@/test/content-fixture";
import { ContentProject } from "@/test/content-project";
import { runContentCli } from "@/test/editor-process";

const HELP_FILE = "situations/city/help.yaml";

let project: ContentProject;

beforeEach(() => {
  project = new ContentProject();
});

const checkFile = (file: string) => runContentCli(["check", path.join(project.sourceDirectory, file)], project);

describe("content check", () => {
  it("passes valid sources without building", async () => {
    const result = await runContentCli(["check"], project);

    expect(result).toEqual({ exitCode: 0, stdout: "No errors in 6 phrases and 9 words.\n", stderr: "" });
    expect(existsSync(project.buildDirectory)).toBe(false);
  });

  it("lists the errors of every file in order", async () => {
    project.editSource(TAXI_FILE, "ტაქსით", "წყალი");
    project.editSource(TAXI_FILE, "taxi-04", "taxi-03");
    project.editSource(HELP_FILE, "Be brief.", "");

    const { exitCode, stderr } = await runContentCli(["check"], project);

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^.*help\.yaml:3: .*\n.*taxi\.yaml:19: .*\n.*taxi\.yaml:23: .*\n3 content errors\n$/);
  });

  it("ignores other situations when given a file", async () => {
    project.writeSources({ [HELP_FILE]: "[" });

    expect(await checkFile(TAXI_FILE)).toMatchObject({ exitCode: 0, stdout: "No errors in 4 phrases and 0 words.\n" });
  });

  it.each([WORDS_FILE, "topics.yaml", "spelling/deny.yaml"])("fails a file while %s is unreadable", async (file) => {
    project.writeSources({ [file]: "[" });

    expect(await checkFile(TAXI_FILE)).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(`${file}:1: `) });
  });

  it("rejects a path that does not exist", async () => {
    expect(await checkFile("taxi.yaml")).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("is not a file") });
  });

  it("accepts a form without a word under --no-word-links", async () => {
    project.editSource(TAXI_FILE, "ტაქსით", "წყალი");

    expect((await runContentCli(["check", "--no-word-links"], project)).exitCode).toBe(0);
  });
});

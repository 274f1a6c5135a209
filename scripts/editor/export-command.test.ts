import { parse } from "csv-parse/sync";

import { ContentProject } from "@/test/content-project";
import { runEditorCli, startCliProcess } from "@/test/editor-process";

const project = new ContentProject();

async function exportRows(table: string) {
  return parse((await runEditorCli(["export", "--csv", table], project)).stdout, { bom: true, columns: true });
}

describe("editor export", () => {
  it("builds the content and prints nothing but the six collections as JSON", async () => {
    const { stdout } = await runEditorCli(["export", "--json"], project);

    const { topics, situations, phrases, words, dictTopics, patterns } = await project.buildPack();
    expect(JSON.parse(stdout)).toEqual({ topics, situations, phrases, words, dictTopics, patterns });
  });

  it("lists each phrase with the file name of its recording", async () => {
    const rows = await exportRows("phrases");

    expect(rows).toHaveLength(6);
    expect(rows).toContainEqual({
      id: "taxi-03",
      situationId: "taxi",
      english: "No, by taxi.",
      georgian: "არა, ტაქსით.",
      translit: "ara, t’aksit.",
      speaker: "them",
      register: "polite",
      note: 'The ending means "by".',
      recordingFile: "taxi-03.wav",
    });
  });

  it("lists each word with its forms", async () => {
    const rows = await exportRows("words");

    expect(rows).toHaveLength(9);
    expect(rows).toContainEqual(
      expect.objectContaining({ georgian: "ტაქსი", forms: "ტაქსით: by taxi", recordingFile: "taksi.wav" }),
    );
  });

  it("starts CSV with the byte order mark that a spreadsheet needs to show Georgian", async () => {
    expect((await runEditorCli(["export", "--csv", "words"], project)).stdout[0]).toBe("\ufeff");
  });

  it("succeeds when its reader closes the pipe", async () => {
    const { child, result } = startCliProcess("editor", ["export", "--json"], project);

    child.stdout.destroy();

    expect((await result).exitCode).toBe(0);
  });

  it.each([[[]], [["--csv", "topics"]], [["--json", "--csv", "words"]]])("rejects the options %j", async (options) => {
    expect(await runEditorCli(["export", ...options], project)).toEqual({
      exitCode: 1,
      stdout: "",
      stderr: expect.stringContaining("--csv"),
    });
  });
});

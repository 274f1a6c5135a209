import { ContentProject } from "@/test/content-project";
import { runEditorCli } from "@/test/editor-process";

describe("editor --help", () => {
  it.each([
    [[], /export.*publish.*reports/s],
    [["export"], /--json.*--csv/s],
    [["publish"], /CONTENT_DIR/],
    [["reports"], /list.*resolve.*erase/s],
    [["reports", "list"], /--status.*--type.*--kind.*--target.*--csv/s],
  ])("describes the command %j", async (command, pattern) => {
    const result = await runEditorCli([...command, "--help"], new ContentProject());

    expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringMatching(pattern) });
  });
});

import { renderContactSheet } from "./contact-sheet";
import { selectSheet } from "./select-sheet";
import { createSvg, TestProject } from "./test-project";

let project: TestProject;

beforeEach(() => {
  project = new TestProject();
});

afterEach(() => {
  project.removeDirectory();
});

describe("contact sheets", () => {
  it("selects scenes by topic id", () => {
    project.writeSources({ "scenes/stay.yaml": "hotel: { backdrop: street }" });

    expect(selectSheet("scenes", ["stay"], project.readSources(), []).tiles).toMatchObject([{ label: "hotel" }]);
  });

  it("skips an unreadable scene file", () => {
    project.writeSources({ "scenes/stay.yaml": "hotel: [" });

    expect(selectSheet("scenes", [], project.readSources(), []).tiles).toMatchObject([{ label: "taxi" }]);
  });

  it("returns a warning for a malformed drawing instead of throwing", async () => {
    project.writeSources({ "objects/lamp.svg": createSvg("<g>") });

    const { warnings } = await renderContactSheet(selectSheet("objects", [], project.readSources(), []));

    expect(warnings).toEqual([expect.stringContaining("lamp.svg")]);
  });
});

import { formatErrors, type SourceLocation } from "../content/content-error";
import { checkCoverage } from "./check-coverage";
import { TestProject } from "./test-project";

let project: TestProject;

beforeEach(() => {
  project = new TestProject();
});

afterEach(() => {
  project.removeDirectory();
});

function getLocation(): SourceLocation {
  return { file: "topics.yaml", line: 1 };
}

function getReport(): string {
  const topics = [{ id: "city", situations: ["taxi"], getLocation }];
  return formatErrors(checkCoverage(project.readSources().scenes, topics));
}

describe("checkCoverage", () => {
  it("accepts sources that cover every situation", () => {
    expect(getReport()).toBe("");
  });

  it("reports a situation without a scene", () => {
    project.writeSources({ "scenes/city.yaml": "{}" });

    expect(getReport()).toContain('Situation "taxi" has no scene');
  });

  it("reports a scene in the file of another topic", () => {
    project.writeSources({ "scenes/stay.yaml": "taxi: { backdrop: street }" });

    expect(getReport()).toContain('Topic "stay" has no situation "taxi"');
  });
});

import { rmSync, writeFileSync } from "node:fs";

import { formatErrors } from "../content/content-error";
import { checkPictures, MAX_TOTAL_BYTES } from "./check-pictures";
import { createSvg, TestProject } from "./test-project";

let project: TestProject;

beforeEach(async () => {
  project = new TestProject();
  await project.buildPictures();
});

afterEach(() => {
  project.removeDirectory();
});

function getReport(): string {
  return formatErrors(checkPictures(project.readSources(), project.assetsDirectory));
}

describe("checkPictures", () => {
  it("accepts freshly rendered output", () => {
    expect(getReport()).toBe("");
  });

  it("reports a missing thumbnail", () => {
    rmSync(project.getAssetPath("pictures/thumbnails/taxi.webp"));

    expect(getReport()).toContain('Picture "taxi" is missing');
  });

  it("reports a picture whose drawing changed", () => {
    project.writeSources({ "objects/ball.svg": createSvg('<circle r="50"/>') });

    expect(getReport()).toContain('Picture "ball" is stale');
  });

  it("reports an unused picture", () => {
    project.writeSources({ "words.yaml": "" });

    expect(getReport()).toContain("ball.webp:1: The picture is unused");
  });

  it("reports an unused drawing", () => {
    project.writeSources({ "people/clerk.svg": createSvg("") });

    expect(getReport()).toContain("clerk.svg:1: No scene, word or icon uses this drawing");
  });

  it("reports identical scenes that are written differently", () => {
    project.writeSources({ "scenes/stay.yaml": "hotel: { objects: [{ flip: no, name: ball }], backdrop: street }" });

    expect(getReport()).toContain('Scene "hotel" is identical to "taxi"');
  });

  it("reports an edited index module", () => {
    writeFileSync(project.getAssetPath("pictures/index.ts"), "");

    expect(getReport()).toContain("does not match the manifest");
  });

  it("reports output above the size limit", () => {
    writeFileSync(project.getAssetPath("pictures/scenes/taxi.webp"), Buffer.alloc(MAX_TOTAL_BYTES));

    expect(getReport()).toContain("exceeds the limit");
  });
});

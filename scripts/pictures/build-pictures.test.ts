import { existsSync, readFileSync } from "node:fs";

import sharp from "sharp";

import { readManifest } from "./manifest";
import { createSvg, TestProject } from "./test-project";

let project: TestProject;

beforeEach(() => {
  project = new TestProject();
});

afterEach(() => {
  project.removeDirectory();
});

describe("buildPictures", () => {
  it.each([
    ["pictures/scenes/taxi.webp", 1280, false],
    ["pictures/thumbnails/taxi.webp", 256, false],
    ["pictures/objects/noto-taxi.webp", 256, true],
    ["app/icon.png", 1024, false],
  ])("writes %s at %i px with hasAlpha %s", async (outputPath, size, hasAlpha) => {
    await project.buildPictures();

    const metadata = await sharp(project.getAssetPath(outputPath)).metadata();
    expect(metadata).toMatchObject({ width: size, height: size, hasAlpha });
  });

  it("records the edge colours of a scene", async () => {
    await project.buildPictures();

    expect(readManifest(project.assetsDirectory).scenes.taxi).toMatchObject({
      topColor: "#FFFFFF",
      bottomColor: "#000000",
    });
  });

  it("generates a lazy require call for an object", async () => {
    await project.buildPictures();

    const indexModule = readFileSync(project.getAssetPath("pictures/index.ts"), "utf8");
    expect(indexModule).toContain('"ball": () => require("./objects/ball.webp")');
  });

  it("renders only the scene when an object in its backdrop changes", async () => {
    await project.buildPictures();
    project.writeSources({ "objects/lamp.svg": createSvg('<circle r="50"/>') });

    expect(await project.buildPictures()).toMatchObject({ renderedCount: 1 });
  });

  it("deletes the picture of a removed word", async () => {
    await project.buildPictures();
    project.writeSources({ "words.yaml": "" });
    await project.buildPictures();

    expect(existsSync(project.getAssetPath("pictures/objects/ball.webp"))).toBe(false);
  });

  it("keeps the pictures of a YAML file that became unreadable", async () => {
    await project.buildPictures();
    project.writeSources({ "scenes/city.yaml": "taxi: [" });

    await expect(project.buildPictures()).rejects.toThrow("city.yaml:1");
    expect(existsSync(project.getAssetPath("pictures/scenes/taxi.webp"))).toBe(true);
  });

  it("rejects a scene whose top row has two colours", async () => {
    project.writeSources({ "scenes/city.yaml": "taxi: { backdrop: street, objects: [{ name: ball, y: 100 }] }" });

    await expect(project.buildPictures()).rejects.toThrow("city.yaml:1: taxi: The top pixel row");
  });

  it("reports the line of an unknown emoji", async () => {
    project.writeSources({ "words.yaml": "ball: ball\nfig: noto-unknown" });

    await expect(project.buildPictures()).rejects.toThrow('words.yaml:2: Noto has no emoji named "unknown"');
  });

  it("names a referenced file that is malformed", async () => {
    project.writeSources({ "objects/lamp.svg": createSvg("<g>") });

    await expect(project.buildPictures()).rejects.toThrow("lamp.svg");
  });

  it("rejects a reference cycle", async () => {
    project.writeSources({ "objects/lamp.svg": createSvg('<image href="lamp.svg"/>') });

    await expect(project.buildPictures()).rejects.toThrow("form a cycle");
  });
});

import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { writeOutputFiles } from "../content/files";
import { buildPictures, type BuildSummary } from "./build-pictures";
import { type PictureSources, readPictureSources } from "./sources";

export function createSvg(markup: string, viewBox = "0 0 128 128"): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${markup}</svg>`;
}

const DEFAULT_SOURCES = {
  "app-icon.svg": createSvg('<g id="back"><rect width="128" height="128"/></g><g id="front"><circle r="9"/></g>'),
  "backdrops/street.svg": createSvg(
    `<rect width="1000" height="1000" fill="#FFFFFF"/>
     <rect y="700" width="1000" height="300" fill="#000000"/>
     <image href="../objects/lamp.svg" x="100" y="100" width="100" height="100"/>`,
    "0 0 1000 1000",
  ),
  "objects/ball.svg": createSvg('<circle cx="30" cy="30" r="20" fill="red"/>'),
  "objects/lamp.svg": createSvg('<rect width="20" height="90" fill="gold"/>'),
  "scenes/city.yaml": "taxi: { backdrop: street, objects: [ball] }",
  "icons.yaml": "topics: { city: noto-taxi }\ndictionary: {}",
  "words.yaml": "ball: ball",
};

/** A temporary directory for tests, with valid sources for one scene, one word and one topic icon. */
export class TestProject {
  readonly directory = mkdtempSync(path.join(tmpdir(), "pictures-"));
  readonly assetsDirectory = path.join(this.directory, "assets");
  private readonly picturesDirectory = path.join(this.directory, "pictures");

  constructor() {
    this.writeSources(DEFAULT_SOURCES);
  }

  writeSources(files: Record<string, string>): void {
    writeOutputFiles(files, this.picturesDirectory);
  }

  readSources(): PictureSources {
    return readPictureSources(this.picturesDirectory);
  }

  getAssetPath(outputPath: string): string {
    return path.join(this.assetsDirectory, outputPath);
  }

  buildPictures(): Promise<BuildSummary> {
    return buildPictures(this.readSources(), this.assetsDirectory);
  }

  removeDirectory(): void {
    rmSync(this.directory, { recursive: true });
  }
}

import path from "node:path";

import type { ContentError, SourceLocation } from "../content/content-error";
import { listFiles } from "../content/list-files";
import { type PictureAssignments, readPictureAssignments } from "../content/picture-assignments";
import { readSourceFile, type SourceFile } from "../content/source-file";
import { DrawingLibrary } from "./drawing-library";
import { type SceneSource, scenesSchema } from "./source-schema";

export interface SceneEntry {
  id: string;
  topicId: string;
  scene: SceneSource;
  location: SourceLocation;
}

export interface PictureSources extends PictureAssignments {
  library: DrawingLibrary;
  appIconPath: string;
  scenes: SceneEntry[];
  /** The YAML files that could not be read. Their entries are absent from the lists above. */
  errors: ContentError[];
}

/** Reads the YAML files under `picturesDirectory`. Drawings are loaded on demand. */
export function readPictureSources(picturesDirectory: string): PictureSources {
  const sceneFiles = listFiles(path.join(picturesDirectory, "scenes")).map((file) =>
    readSourceFile(file, scenesSchema),
  );
  const assignments = readPictureAssignments(picturesDirectory);
  return {
    ...assignments,
    library: new DrawingLibrary(picturesDirectory),
    appIconPath: path.join(picturesDirectory, "app-icon.svg"),
    scenes: sceneFiles.flatMap(({ source }) => (source ? listSceneEntries(source) : [])),
    errors: [...sceneFiles, assignments].flatMap(({ errors }) => errors),
  };
}

function listSceneEntries(file: SourceFile<Record<string, SceneSource>>): SceneEntry[] {
  const topicId = path.basename(file.path, ".yaml");
  return Object.entries(file.data).map(([id, scene]) => ({ id, topicId, scene, location: file.getLocation(id) }));
}

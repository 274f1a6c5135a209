import path from "node:path";

import type { ContentError, SourceLocation } from "../content/content-error";
import { listFiles } from "../content/list-files";
import { readSourceFile, type SourceFile } from "../content/source-file";
import { DrawingLibrary } from "./drawing-library";
import { iconsSchema, objectNamesSchema, type SceneSource, scenesSchema } from "./source-schema";

export interface SceneEntry {
  id: string;
  topicId: string;
  scene: SceneSource;
  location: SourceLocation;
}

/** An entry of words.yaml or icons.yaml. */
export interface ObjectEntry {
  id: string;
  objectName: string;
  location: SourceLocation;
}

export interface PictureSources {
  library: DrawingLibrary;
  appIconPath: string;
  scenes: SceneEntry[];
  words: ObjectEntry[];
  topicIcons: ObjectEntry[];
  dictionaryIcons: ObjectEntry[];
  /** The YAML files that could not be read. Their entries are absent from the lists above. */
  errors: ContentError[];
}

/** Reads the YAML files under `picturesDirectory`. Drawings are loaded on demand. */
export function readPictureSources(picturesDirectory: string): PictureSources {
  const sceneFiles = listFiles(path.join(picturesDirectory, "scenes")).map((file) =>
    readSourceFile(file, scenesSchema),
  );
  const wordsFile = readSourceFile(path.join(picturesDirectory, "words.yaml"), objectNamesSchema);
  const iconsFile = readSourceFile(path.join(picturesDirectory, "icons.yaml"), iconsSchema);
  const words = wordsFile.source;
  const icons = iconsFile.source;

  return {
    library: new DrawingLibrary(picturesDirectory),
    appIconPath: path.join(picturesDirectory, "app-icon.svg"),
    scenes: sceneFiles.flatMap(({ source }) => (source ? listSceneEntries(source) : [])),
    words: words ? listObjectEntries(words.data, words) : [],
    topicIcons: icons ? listObjectEntries(icons.data.topics, icons, "topics") : [],
    dictionaryIcons: icons ? listObjectEntries(icons.data.dictionary, icons, "dictionary") : [],
    errors: [...sceneFiles, wordsFile, iconsFile].flatMap(({ errors }) => errors),
  };
}

function listSceneEntries(file: SourceFile<Record<string, SceneSource>>): SceneEntry[] {
  const topicId = path.basename(file.path, ".yaml");
  return Object.entries(file.data).map(([id, scene]) => ({ id, topicId, scene, location: file.getLocation(id) }));
}

function listObjectEntries(
  objectNames: Record<string, string>,
  file: SourceFile<unknown>,
  ...keyPath: string[]
): ObjectEntry[] {
  return Object.entries(objectNames).map(([id, objectName]) => ({
    id,
    objectName,
    location: file.getLocation(...keyPath, id),
  }));
}

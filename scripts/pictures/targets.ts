import { type ContentError, getErrorMessage, type SourceLocation } from "../content/content-error";
import { hashBytes } from "../content/hash";
import type { PictureAssignment } from "../content/picture-assignments";
import { listSceneDrawings } from "./compose-scene";
import type { Drawing, DrawingLibrary } from "./drawing-library";
import type { EdgeColors } from "./edge-colors";
import { APP_ICON_RENDERERS } from "./render-app-icons";
import { renderObject } from "./render-object";
import { renderScene } from "./render-scene";
import type { SceneSource } from "./source-schema";
import type { PictureSources, SceneEntry } from "./sources";

/** Part of every source hash. Increment it when a code change alters the rendered output. */
const RENDERER_VERSION = 1;

/** A picture to be rendered. Output paths are relative to the assets directory. */
export interface Target {
  kind: "scenes" | "objects" | "app";
  name: string;
  location: SourceLocation;
  drawings: Drawing[];
  sourceHash: string;
  outputPaths: string[];
  render: () => Promise<{ files: Record<string, Buffer>; edgeColors?: EdgeColors }>;
}

/** Lists the pictures that `sources` define. An entry with an unreadable source yields an error and no target. */
export function listTargets(sources: PictureSources): { targets: Target[]; errors: ContentError[] } {
  const { library, appIconPath } = sources;
  const targets: Target[] = [];
  const errors = [...sources.errors];

  function addTargets(location: SourceLocation, createTargets: () => Target[]): void {
    try {
      targets.push(...createTargets());
    } catch (error) {
      errors.push({ ...location, message: getErrorMessage(error) });
    }
  }

  for (const entry of sources.scenes) {
    addTargets(entry.location, () => [createSceneTarget(entry, library)]);
  }
  const objectEntries = [...sources.topics, ...sources.dictTopics, ...sources.words];
  const entriesByObjectName = new Map(objectEntries.map((entry) => [entry.objectName, entry]));
  for (const entry of entriesByObjectName.values()) {
    addTargets(entry.location, () => [createObjectTarget(entry, library)]);
  }
  const iconLocation = { file: appIconPath, line: 1 };
  addTargets(iconLocation, () => createAppIconTargets(library.loadFile(appIconPath), iconLocation));
  return { targets, errors };
}

function createSceneTarget({ id, scene, location }: SceneEntry, library: DrawingLibrary): Target {
  const drawings = listSceneDrawings(scene, library);
  const imagePath = `pictures/scenes/${id}.webp`;
  const thumbnailPath = `pictures/thumbnails/${id}.webp`;
  return {
    kind: "scenes",
    name: id,
    location,
    drawings,
    sourceHash: hashSources(drawings, scene),
    outputPaths: [imagePath, thumbnailPath],
    render: async () => {
      const { image, thumbnail, edgeColors } = await renderScene(scene, library);
      return { files: { [imagePath]: image, [thumbnailPath]: thumbnail }, edgeColors };
    },
  };
}

function createObjectTarget({ objectName, location }: PictureAssignment, library: DrawingLibrary): Target {
  const drawing = library.getDrawing("objects", objectName);
  const outputPath = `pictures/objects/${objectName}.webp`;
  return {
    kind: "objects",
    name: objectName,
    location,
    drawings: [drawing],
    sourceHash: hashSources([drawing]),
    outputPaths: [outputPath],
    render: async () => ({ files: { [outputPath]: await renderObject(drawing) } }),
  };
}

function createAppIconTargets(icon: Drawing, location: SourceLocation): Target[] {
  return Object.entries(APP_ICON_RENDERERS).map(([name, renderIcon]) => {
    const outputPath = `app/${name}.png`;
    return {
      kind: "app",
      name,
      location,
      drawings: [icon],
      sourceHash: hashSources([icon]),
      outputPaths: [outputPath],
      render: async () => ({ files: { [outputPath]: await renderIcon(icon) } }),
    };
  });
}

function hashSources(drawings: Drawing[], scene?: SceneSource): string {
  const contents = drawings.map(({ viewBox, back, front }) => [viewBox, back, front]);
  return hashBytes(JSON.stringify([RENDERER_VERSION, scene, contents])).slice(0, 16);
}

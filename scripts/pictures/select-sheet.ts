import type { Sources } from "../content/sources";
import type { Sheet, Tile } from "./contact-sheet";
import { type DrawingKind, type DrawingLibrary, getMarkup } from "./drawing-library";
import { assertFlatEdges } from "./edge-colors";
import { assertWellFormed, rasterizeMarkup } from "./raster";
import { rasterizeObject } from "./render-object";
import { rasterizeScene } from "./render-scene";
import type { SceneSource } from "./source-schema";
import type { PictureSources } from "./sources";

export const SHEET_KINDS = ["scenes", "backdrops", "people", "objects", "words"] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

const SCENE_GRID = { tileSize: 400, columnCount: 4 };
const PERSON_GRID = { tileSize: 360, columnCount: 5 };
const OBJECT_GRID = { tileSize: 150, columnCount: 10 };

/** Selects the tiles of `kind` whose name, id or topic id is in `filters`, or all of them when `filters` is empty. */
export function selectSheet(
  kind: SheetKind,
  filters: string[],
  sources: PictureSources,
  words: Sources["words"],
): Sheet {
  const { library } = sources;
  const isSelected = (...ids: (string | undefined)[]): boolean =>
    filters.length === 0 || filters.some((filter) => ids.includes(filter));
  const selectNames = (drawingKind: DrawingKind): string[] =>
    filters.length === 0 ? library.listNames(drawingKind) : filters;

  switch (kind) {
    case "scenes": {
      const scenes = sources.scenes.filter(({ id, topicId }) => isSelected(id, topicId));
      return { ...SCENE_GRID, tiles: scenes.map(({ id, scene }) => createSceneTile(id, scene, library)) };
    }
    case "backdrops": {
      const scenes = selectNames(kind).map((backdrop) => ({ backdrop, people: [], objects: [] }));
      return { ...SCENE_GRID, tiles: scenes.map((scene) => createSceneTile(scene.backdrop, scene, library)) };
    }
    case "people":
      return { ...PERSON_GRID, tiles: selectNames(kind).map((name) => createPersonTile(name, library)) };
    case "objects":
      return { ...OBJECT_GRID, tiles: selectNames(kind).map((name) => createObjectTile(name, library)) };
    case "words": {
      const wordsById = new Map(words.map((word) => [word.id, word]));
      const tiles = sources.words
        .filter(({ id }) => isSelected(id, wordsById.get(id)?.dictTopicId))
        .map(({ id, objectName }) => ({
          ...createObjectTile(objectName, library),
          label: wordsById.get(id)?.en ?? "(unknown word)",
          caption: id,
        }));
      return { ...OBJECT_GRID, tiles };
    }
  }
}

function createSceneTile(label: string, scene: SceneSource, library: DrawingLibrary): Tile {
  return { label, render: () => rasterizeScene(scene, library), validate: assertFlatEdges };
}

function createObjectTile(name: string, library: DrawingLibrary): Tile {
  return { label: name, render: () => rasterizeObject(library.getDrawing("objects", name), OBJECT_GRID.tileSize) };
}

/** Figures are not trimmed, so that their heights can be compared. */
function createPersonTile(name: string, library: DrawingLibrary): Tile {
  return {
    label: name,
    render: async () => {
      const drawing = library.getDrawing("people", name);
      await assertWellFormed([drawing]);
      return rasterizeMarkup(getMarkup(drawing), drawing.viewBox, PERSON_GRID.tileSize);
    },
  };
}

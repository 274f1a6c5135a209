import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { getIconData } from "@iconify/utils";
import { icons as notoIcons } from "@iconify-json/noto";

import { createFileError } from "../content/content-error";
import { listFiles } from "../content/list-files";
import { type Box, createElement, formatViewBox, parseAttributes, prefixIds } from "./svg";

export const DRAWING_KINDS = ["backdrops", "people", "objects"] as const;
export type DrawingKind = (typeof DRAWING_KINDS)[number];

export interface Drawing {
  viewBox: Box;
  /** The markup before `<g id="front">`, with object references inlined. */
  back: string;
  /** The markup from `<g id="front">` onwards. Empty when the file has no such group. */
  front: string;
  /** The drawing's file and every file that it references. Empty for a Noto emoji. */
  sourcePaths: string[];
}

const NOTO_PREFIX = "noto-";
const NOTO_SIZE = 128;

/** Loads and caches the drawings under a pictures directory. A missing or malformed drawing throws. */
export class DrawingLibrary {
  private readonly cache = new Map<string, Drawing>();

  constructor(private readonly directory: string) {}

  listNames(kind: DrawingKind): string[] {
    return listFiles(path.join(this.directory, kind)).map((file) => path.basename(file, ".svg"));
  }

  getPath(kind: DrawingKind, name: string): string {
    return path.join(this.directory, kind, `${name}.svg`);
  }

  /** `ancestorPaths` lists the files whose references lead to this drawing. */
  getDrawing(kind: DrawingKind, name: string, ancestorPaths: string[] = []): Drawing {
    const filePath = this.getPath(kind, name);
    const isEmoji = kind === "objects" && name.startsWith(NOTO_PREFIX);
    const drawing = this.cache.get(filePath) ?? (isEmoji ? loadEmoji(name) : this.loadFile(filePath, ancestorPaths));
    this.cache.set(filePath, drawing);
    return drawing;
  }

  loadFile(filePath: string, ancestorPaths: string[] = []): Drawing {
    try {
      if (ancestorPaths.includes(filePath)) {
        throw new Error("The object references form a cycle.");
      }
      if (!existsSync(filePath)) {
        throw new Error("The file does not exist.");
      }
      return this.parseFile(filePath, ancestorPaths);
    } catch (error) {
      throw createFileError(filePath, error);
    }
  }

  private parseFile(filePath: string, ancestorPaths: string[]): Drawing {
    const text = readFileSync(filePath, "utf8").replace(/<!--.*?-->|\r/gs, "");
    const [, rootTag = "", body = ""] = /<svg\b([^>]*)>(.*)<\/svg>/s.exec(text) ?? [];
    const { viewBox, ...inheritedAttributes } = parseAttributes(rootTag);
    const idPrefix = path.relative(this.directory, filePath).replace(/\W/g, "-");
    const sourcePaths = [filePath];

    const inlineReference = (imageTag: string): string => {
      const { href = "", x, y, width, height, ...groupAttributes } = parseAttributes(imageTag);
      const object = this.getDrawing("objects", path.basename(href, ".svg"), [...ancestorPaths, filePath]);
      sourcePaths.push(...object.sourcePaths);
      const viewport = { x, y, width, height, viewBox: formatViewBox(object.viewBox) };
      return createElement("g", groupAttributes, createElement("svg", viewport, object.back + object.front));
    };
    const createLayer = (markup: string): string =>
      prefixIds(createElement("g", inheritedAttributes, markup), idPrefix).replace(
        /<image\b[^>]*>(\s*<\/image>)?/g,
        inlineReference,
      );

    const frontIndex = body.search(/<g\b[^>]*\sid=["']front["']/);
    return {
      viewBox: parseViewBox(viewBox),
      back: createLayer(frontIndex === -1 ? body : body.slice(0, frontIndex)),
      front: frontIndex === -1 ? "" : createLayer(body.slice(frontIndex)),
      sourcePaths,
    };
  }
}

/** Returns all of `drawing` in its own coordinates, clipped to its viewBox. */
export function getMarkup({ viewBox, back, front }: Drawing): string {
  return createElement("svg", { ...viewBox, viewBox: formatViewBox(viewBox) }, back + front);
}

function parseViewBox(value = ""): Box {
  const [x = NaN, y = NaN, width = NaN, height = NaN] = value
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  if (![x, y, width, height].every(Number.isFinite)) {
    throw new Error("Expected an <svg> element with a viewBox of four numbers.");
  }
  return { x, y, width, height };
}

function loadEmoji(objectName: string): Drawing {
  const emojiName = objectName.slice(NOTO_PREFIX.length);
  const icon = getIconData(notoIcons, emojiName);
  if (!icon) {
    throw new Error(`Noto has no emoji named "${emojiName}".`);
  }
  const { left = 0, top = 0, width = NOTO_SIZE, height = NOTO_SIZE, body } = icon;
  return { viewBox: { x: left, y: top, width, height }, back: prefixIds(body, objectName), front: "", sourcePaths: [] };
}

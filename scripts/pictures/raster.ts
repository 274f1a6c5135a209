import { readFile } from "node:fs/promises";

import sharp from "sharp";

import { createFileError } from "../content/content-error";
import { type Drawing, getMarkup } from "./drawing-library";
import { type Box, createDocument, getEnclosingSquare } from "./svg";

const MEASUREMENT_SIZE = 512;
const MIN_INK_ALPHA = 16;

/** Renders `viewBox` of `markup` as a PNG of `size` pixels square. */
export function rasterizeMarkup(markup: string, viewBox: Box, size: number): Promise<Buffer> {
  return sharp(createDocument(markup, viewBox, size))
    .png({ compressionLevel: 1 })
    .toBuffer();
}

/** Parses each source file separately, because an XML error in a composed document does not identify the file. */
export async function assertWellFormed(drawings: Drawing[]): Promise<void> {
  for (const filePath of new Set(drawings.flatMap(({ sourcePaths }) => sourcePaths))) {
    try {
      await sharp(await readFile(filePath)).metadata();
    } catch (error) {
      throw createFileError(filePath, error);
    }
  }
}

/** Returns the bounding box of the visible pixels of `drawing`, in the drawing's coordinates. */
export async function measureInkBox(drawing: Drawing): Promise<Box> {
  const square = getEnclosingSquare(drawing.viewBox);
  const alphaValues = await sharp(createDocument(getMarkup(drawing), square, MEASUREMENT_SIZE))
    .extractChannel("alpha")
    .raw()
    .toBuffer();

  let [left, top, right, bottom] = [MEASUREMENT_SIZE, MEASUREMENT_SIZE, 0, 0];
  alphaValues.forEach((alpha, index) => {
    if (alpha >= MIN_INK_ALPHA) {
      const column = index % MEASUREMENT_SIZE;
      const row = Math.floor(index / MEASUREMENT_SIZE);
      left = Math.min(left, column);
      top = Math.min(top, row);
      right = Math.max(right, column + 1);
      bottom = Math.max(bottom, row + 1);
    }
  });
  if (right === 0) {
    throw new Error(`The drawing has no visible pixels inside its viewBox: ${drawing.sourcePaths.join(", ")}`);
  }

  const unitsPerPixel = square.width / MEASUREMENT_SIZE;
  return {
    x: square.x + left * unitsPerPixel,
    y: square.y + top * unitsPerPixel,
    width: (right - left) * unitsPerPixel,
    height: (bottom - top) * unitsPerPixel,
  };
}

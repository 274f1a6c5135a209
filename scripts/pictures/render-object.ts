import sharp from "sharp";

import { type Drawing, getMarkup } from "./drawing-library";
import { assertWellFormed, measureInkBox, rasterizeMarkup } from "./raster";
import { getEnclosingSquare } from "./svg";

const OBJECT_SIZE = 256;
/** Keeps antialiased edges inside the image. */
const PADDING_SCALE = 1.02;

/** Renders `drawing` as a transparent PNG of `size` pixels square, trimmed and centred. */
export async function rasterizeObject(drawing: Drawing, size: number): Promise<Buffer> {
  await assertWellFormed([drawing]);
  const viewBox = getEnclosingSquare(await measureInkBox(drawing), PADDING_SCALE);
  return rasterizeMarkup(getMarkup(drawing), viewBox, size);
}

export async function renderObject(drawing: Drawing): Promise<Buffer> {
  const png = await rasterizeObject(drawing, OBJECT_SIZE);
  return sharp(png).webp({ quality: 80, alphaQuality: 80, smartSubsample: true }).toBuffer();
}

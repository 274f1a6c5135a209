import sharp from "sharp";

import { composeScene, listSceneDrawings, SCENE_BOX } from "./compose-scene";
import type { DrawingLibrary } from "./drawing-library";
import { assertFlatEdges, type EdgeColors, readEdgeColors } from "./edge-colors";
import { assertWellFormed, rasterizeMarkup } from "./raster";
import type { SceneSource } from "./source-schema";

const IMAGE_SIZE = 1280;
const THUMBNAIL_SIZE = 256;
const WEBP_OPTIONS = { quality: 82, smartSubsample: true };

export interface RenderedScene {
  image: Buffer;
  thumbnail: Buffer;
  edgeColors: EdgeColors;
}

/** Renders `scene` as a full-size PNG. */
export async function rasterizeScene(scene: SceneSource, library: DrawingLibrary): Promise<Buffer> {
  await assertWellFormed(listSceneDrawings(scene, library));
  return rasterizeMarkup(await composeScene(scene, library), SCENE_BOX, IMAGE_SIZE);
}

/** Renders `scene` as WebP. Throws unless its top and bottom pixel rows are each one colour. */
export async function renderScene(scene: SceneSource, library: DrawingLibrary): Promise<RenderedScene> {
  const png = await rasterizeScene(scene, library);
  await assertFlatEdges(png);
  const image = await sharp(png).removeAlpha().webp(WEBP_OPTIONS).toBuffer();
  const thumbnail = await sharp(png).removeAlpha().resize(THUMBNAIL_SIZE).webp(WEBP_OPTIONS).toBuffer();
  // Lossy encoding shifts colours slightly, so the colours that extend the image are read from the WebP.
  return { image, thumbnail, edgeColors: await readEdgeColors(image) };
}

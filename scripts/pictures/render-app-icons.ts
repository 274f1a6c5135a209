import sharp from "sharp";

import { type Drawing, getMarkup } from "./drawing-library";
import { rasterizeMarkup } from "./raster";
import { createDocument, createElement, getEnclosingSquare } from "./svg";

const ICON_SIZE = 1024;
const FAVICON_SIZE = 96;
/** Android's safe zone is a circle of 66 dp in a layer of 108 dp. */
const ADAPTIVE_LAYER_SCALE = 108 / 66;
/** Foreground pixels at or above this luminance become transparent in the monochrome icon. */
const MONOCHROME_THRESHOLD = 182;

/** Maps the name of each PNG file in assets/app to its renderer. */
export const APP_ICON_RENDERERS: Record<string, (icon: Drawing) => Promise<Buffer>> = {
  icon: renderOpaqueIcon,
  "adaptive-icon": renderAdaptiveIcon,
  "monochrome-icon": renderMonochromeIcon,
  "splash-icon": renderSplashIcon,
  favicon: renderFavicon,
};

function renderOpaqueIcon(icon: Drawing): Promise<Buffer> {
  return sharp(createDocument(getMarkup(icon), icon.viewBox, ICON_SIZE))
    .removeAlpha()
    .png()
    .toBuffer();
}

function renderAdaptiveIcon(icon: Drawing): Promise<Buffer> {
  const layerBox = getEnclosingSquare(icon.viewBox, ADAPTIVE_LAYER_SCALE);
  return sharp(createDocument(icon.front, layerBox, ICON_SIZE))
    .png()
    .toBuffer();
}

async function renderMonochromeIcon(icon: Drawing): Promise<Buffer> {
  // The threshold removes antialiasing, so it is applied at a higher resolution and then downsampled.
  const layerBox = getEnclosingSquare(icon.viewBox, ADAPTIVE_LAYER_SCALE);
  const foreground = await rasterizeMarkup(icon.front, layerBox, ICON_SIZE * 2);
  const mask = await sharp(foreground).flatten({ background: "white" }).threshold(MONOCHROME_THRESHOLD).toBuffer();
  const alpha = await sharp(mask).resize(ICON_SIZE).negate().extractChannel(0).toBuffer();
  return sharp({ create: { width: ICON_SIZE, height: ICON_SIZE, channels: 3, background: "white" } })
    .joinChannel(alpha)
    .png()
    .toBuffer();
}

function renderSplashIcon(icon: Drawing): Promise<Buffer> {
  return sharp(createDocument(icon.front, icon.viewBox, ICON_SIZE))
    .png()
    .toBuffer();
}

function renderFavicon(icon: Drawing): Promise<Buffer> {
  const roundedSquare = createElement("rect", { ...icon.viewBox, rx: icon.viewBox.width * 0.22 });
  const markup =
    createElement("clipPath", { id: "corners" }, roundedSquare) +
    createElement("g", { "clip-path": "url(#corners)" }, getMarkup(icon));
  return sharp(createDocument(markup, icon.viewBox, FAVICON_SIZE))
    .png()
    .toBuffer();
}

import { availableParallelism } from "node:os";

import pMap from "p-map";
import sharp, { type OverlayOptions } from "sharp";

import { getErrorMessage } from "../content/content-error";
import { createElement } from "./svg";

export interface Tile {
  label: string;
  caption?: string;
  /** Returns a square image, which is resized to the sheet's `tileSize`. */
  render: () => Promise<Buffer>;
  /** Throws for a defect that does not prevent showing `image`. */
  validate?: (image: Buffer) => Promise<void>;
}

export interface Sheet {
  tiles: Tile[];
  tileSize: number;
  columnCount: number;
}

const GAP = 16;
const LABEL_HEIGHT = 38;
const COLORS = { background: "#FBF6EE", text: "#2B1D1A", error: "#D0021B" };

/** Renders `sheet` as a PNG. A tile that fails gets a red label and an item in `warnings`. */
export async function renderContactSheet(sheet: Sheet): Promise<{ image: Buffer; warnings: string[] }> {
  const { tiles, tileSize, columnCount } = sheet;
  const cellWidth = tileSize + GAP;
  const cellHeight = tileSize + LABEL_HEIGHT + GAP / 2;
  const overlays: OverlayOptions[] = [];
  const warnings: string[] = [];

  async function addTile(tile: Tile, index: number): Promise<void> {
    const left = GAP + (index % columnCount) * cellWidth;
    const top = GAP + Math.floor(index / columnCount) * cellHeight;
    let labelColor = COLORS.text;
    try {
      const image = await tile.render();
      overlays.push({ input: await sharp(image).resize(tileSize).toBuffer(), left, top });
      await tile.validate?.(image);
    } catch (error) {
      labelColor = COLORS.error;
      warnings.push(`${tile.label}: ${getErrorMessage(error)}`);
    }
    overlays.push({ input: drawLabel(tile, tileSize, labelColor), left, top: top + tileSize });
  }
  await pMap(tiles, addTile, { concurrency: availableParallelism() });

  const width = GAP + Math.min(columnCount, tiles.length) * cellWidth;
  const height = GAP + Math.ceil(tiles.length / columnCount) * cellHeight;
  const canvas = sharp({ create: { width, height, channels: 3, background: COLORS.background } });
  return { image: await canvas.composite(overlays).png().toBuffer(), warnings };
}

function drawLabel({ label, caption = "" }: Tile, width: number, color: string): Buffer {
  const lines =
    createElement("text", { x: width / 2, y: 17, "font-size": 15 }, escapeText(label)) +
    createElement("text", { x: width / 2, y: 33, "font-size": 12, opacity: 0.7 }, escapeText(caption));
  const attributes = { width, height: LABEL_HEIGHT, fill: color, "font-family": "sans-serif", "text-anchor": "middle" };
  return Buffer.from(createElement("svg", { xmlns: "http://www.w3.org/2000/svg", ...attributes }, lines));
}

function escapeText(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

import sharp from "sharp";

export interface EdgeColors {
  topColor: string;
  bottomColor: string;
}

const CHANNEL_COUNT = 4;
const OPAQUE_ALPHA = 255;
/** Allows for rounding in gradients. */
const CHANNEL_TOLERANCE = 2;

/** Throws unless the top and bottom pixel rows of `image` are each one opaque colour. */
export async function assertFlatEdges(image: Buffer): Promise<void> {
  for (const [edgeName, row] of Object.entries(await readEdgeRows(image))) {
    const expectedPixel = Buffer.from([...row.subarray(0, 3), OPAQUE_ALPHA]);
    const mismatchIndex = row.findIndex(
      (value, index) => Math.abs(value - expectedPixel.readUInt8(index % CHANNEL_COUNT)) > CHANNEL_TOLERANCE,
    );
    if (mismatchIndex !== -1) {
      const percentage = Math.floor((mismatchIndex / row.length) * 100);
      throw new Error(
        `The ${edgeName} pixel row must be one opaque colour, but differs at ${percentage}% of the width.`,
      );
    }
  }
}

/** Returns the colours at the middle of the top and bottom pixel rows of `image`. */
export async function readEdgeColors(image: Buffer): Promise<EdgeColors> {
  const { top, bottom } = await readEdgeRows(image);
  return { topColor: getMiddleColor(top), bottomColor: getMiddleColor(bottom) };
}

async function readEdgeRows(image: Buffer): Promise<Record<"top" | "bottom", Buffer>> {
  const { data, info } = await sharp(image).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const rowLength = info.width * CHANNEL_COUNT;
  return { top: data.subarray(0, rowLength), bottom: data.subarray(-rowLength) };
}

function getMiddleColor(row: Buffer): string {
  const offset = Math.floor(row.length / CHANNEL_COUNT / 2) * CHANNEL_COUNT;
  return `#${row.toString("hex", offset, offset + 3).toUpperCase()}`;
}

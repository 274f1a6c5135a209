export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type Attributes = Record<string, string | number | undefined>;

export function parseAttributes(tag: string): Record<string, string | undefined> {
  const attributes: Record<string, string | undefined> = {};
  for (const [, name = "", , value] of tag.matchAll(/([\w:-]+)\s*=\s*(["'])(.*?)\2/gs)) {
    attributes[name] = value;
  }
  return attributes;
}

/** Serializes an element. Attributes whose value is `undefined` are omitted, and nothing is escaped. */
export function createElement(tagName: string, attributes: Attributes, children = ""): string {
  const serializedAttributes = Object.entries(attributes)
    .map(([name, value]) => (value === undefined ? "" : ` ${name}="${value}"`))
    .join("");
  return `<${tagName}${serializedAttributes}>${children}</${tagName}>`;
}

export function formatViewBox({ x, y, width, height }: Box): string {
  return `${x} ${y} ${width} ${height}`;
}

/** Creates an SVG document of `size` pixels square that shows `viewBox`, centred. */
export function createDocument(markup: string, viewBox: Box, size: number): Buffer {
  const attributes = {
    xmlns: "http://www.w3.org/2000/svg",
    "xmlns:xlink": "http://www.w3.org/1999/xlink",
    viewBox: formatViewBox(viewBox),
    width: size,
    height: size,
  };
  return Buffer.from(createElement("svg", attributes, markup));
}

/** Returns the square with the centre of `box` whose side is `scale` times the longer side of `box`. */
export function getEnclosingSquare(box: Box, scale = 1): Box {
  const side = Math.max(box.width, box.height) * scale;
  return { x: box.x + (box.width - side) / 2, y: box.y + (box.height - side) / 2, width: side, height: side };
}

/** Prefixes every id and id reference in `markup`, so that several drawings can share one document. */
export function prefixIds(markup: string, prefix: string): string {
  return markup.replace(/\sid=["']|href=["']#|url\(["']?#/g, (match) => `${match}${prefix}_`);
}

import { readFileSync } from "node:fs";

import type { Font } from "fontkit";

// fontkit and its dependencies ship only ES modules, which Node's `require` loads and Jest's does not.
const nodeRequire = process.getBuiltinModule("node:module").createRequire(__filename);
const fontkit = nodeRequire("fontkit") as typeof import("fontkit");

function openFont(weightName: string): Font {
  const fontFile = `@expo-google-fonts/noto-sans-georgian/${weightName}/NotoSansGeorgian_${weightName}.ttf`;
  return fontkit.create(readFileSync(nodeRequire.resolve(fontFile))) as Font;
}

export const BUNDLED_FONTS = { regular: openFont("400Regular"), semibold: openFont("600SemiBold") };

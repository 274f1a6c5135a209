export const LINE_HEIGHT_RATIO = 1.4;

/** The widths of a text's parts at font size 1. */
export interface TextMetrics {
  tokenWidths: number[];
  spaceWidth: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface FittedText {
  fontSize: number;
  /** The token indices on each line. */
  lines: number[][];
}

/** Wraps the tokens at `fontSize` without breaking any. Returns `null` if they overflow `area`. */
function wrapTokens({ tokenWidths, spaceWidth }: TextMetrics, fontSize: number, area: Size): number[][] | null {
  const maxLineWidth = area.width / fontSize;
  const lines: number[][] = [];
  let lineWidth = 0;
  for (const [tokenIndex, tokenWidth] of tokenWidths.entries()) {
    if (tokenWidth > maxLineWidth) {
      return null;
    }
    const line = lines.at(-1);
    lineWidth += spaceWidth + tokenWidth;
    if (line && lineWidth <= maxLineWidth) {
      line.push(tokenIndex);
    } else {
      lines.push([tokenIndex]);
      lineWidth = tokenWidth;
    }
  }
  return lines.length * fontSize * LINE_HEIGHT_RATIO <= area.height ? lines : null;
}

/** Finds the largest whole font size at which the tokens fit `area`, by binary search. */
export function fitText(metrics: TextMetrics, area: Size): FittedText {
  let bestFit: FittedText = { fontSize: 0, lines: [] };
  let overflowingSize = Math.ceil(area.height);
  while (overflowingSize - bestFit.fontSize > 1) {
    const fontSize = Math.floor((bestFit.fontSize + overflowingSize) / 2);
    const lines = wrapTokens(metrics, fontSize, area);
    if (lines) {
      bestFit = { fontSize, lines };
    } else {
      overflowingSize = fontSize;
    }
  }
  return bestFit;
}

import type { Font } from "fontkit";

import { readCurrentPack } from "@/scripts/content/content-directory";
import { BUNDLED_FONTS } from "@/test/bundled-fonts";

import { splitTokens } from "../georgian/tokens";
import { fitText, LINE_HEIGHT_RATIO, type Size } from "./fit-text";
import { getShowLayout } from "./show-layout";

/** Phones, foldables and tablets. 500 is the narrowest width that gets the low footer. */
const PORTRAIT_SIZES = [
  [320, 568],
  [360, 640],
  [390, 844],
  [430, 932],
  [500, 700],
  [673, 841],
  [768, 1024],
  [1024, 1366],
] as const;
const SCREEN_SIZES = PORTRAIT_SIZES.flatMap(([width, height]) => [
  { width, height },
  { width: height, height: width },
]);
const FLOAT_TOLERANCE = 1e-6;

// The footer of ShowScreen: body text between two 44 pt buttons, with 6 pt of padding at each side.
const FOOTER_CONTROLS_WIDTH = 100;
const TRANSLATION_FONT_SIZE = 16;
const TRANSLATION_LINE_HEIGHT = 23;

const { phrases } = readCurrentPack("build/content");

/** Returns a memoised function that shapes a text and gives its width at font size 1. */
function createTextMeasurer(font: Font): (text: string) => number {
  const widths = new Map<string, number>();
  return (text) => {
    const width = widths.get(text) ?? font.layout(text).advanceWidth / font.unitsPerEm;
    widths.set(text, width);
    return width;
  };
}

const measureSemibold = createTextMeasurer(BUNDLED_FONTS.semibold);
const measureRegular = createTextMeasurer(BUNDLED_FONTS.regular);

/** Fits `georgian` as FittedPhrase does: from the width of each token and of a no-break space. */
function fitPhrase(georgian: string, area: Size) {
  const tokens = splitTokens(georgian);
  const metrics = { tokenWidths: tokens.map(measureSemibold), spaceWidth: measureSemibold("\u00A0") };
  const { fontSize, lines } = fitText(metrics, area);
  return { georgian, fontSize, lines: lines.map((indices) => indices.map((index) => tokens[index]).join(" ")) };
}

/** Returns the fewest lines that hold `words`, or `Infinity`. Unlike `wrapTokens`, it tries every set of breaks. */
function countMinimumLines(words: string[], fitsOnLine: (line: string) => boolean): number {
  if (words.length === 0) {
    return 0;
  }
  const lineCounts = words.map((_, lastIndex) =>
    fitsOnLine(words.slice(0, lastIndex + 1).join(" "))
      ? 1 + countMinimumLines(words.slice(lastIndex + 1), fitsOnLine)
      : Infinity,
  );
  return Math.min(...lineCounts);
}

describe.each(SCREEN_SIZES)("every phrase of the built pack at $width by $height", (screenSize) => {
  const { textArea, footerHeight } = getShowLayout(screenSize);
  let fittedPhrases: ReturnType<typeof fitPhrase>[];

  beforeAll(() => {
    fittedPhrases = phrases.map(({ georgian }) => fitPhrase(georgian, textArea));
  });

  it("keeps its words whole and in order", () => {
    expect(fittedPhrases.filter(({ georgian, lines }) => lines.join(" ") !== georgian)).toEqual([]);
  });

  it("has no line wider than the text area when the line is shaped as a whole", () => {
    const overflowingPhrases = fittedPhrases.filter(({ fontSize, lines }) =>
      lines.some((line) => measureSemibold(line) * fontSize > textArea.width + FLOAT_TOLERANCE),
    );

    expect(overflowingPhrases).toEqual([]);
  });

  it("fits above the footer", () => {
    const overflowingPhrases = fittedPhrases.filter(
      ({ fontSize, lines }) => lines.length * fontSize * LINE_HEIGHT_RATIO + footerHeight > screenSize.height,
    );

    expect(overflowingPhrases).toEqual([]);
  });

  it("does not fit one font size up", () => {
    const undersizedPhrases = fittedPhrases.filter(({ georgian, fontSize }) => {
      const largerSize = fontSize + 1;
      const fitsOnLine = (line: string) => measureSemibold(line) * largerSize <= textArea.width - FLOAT_TOLERANCE;
      return countMinimumLines(georgian.split(" "), fitsOnLine) * largerSize * LINE_HEIGHT_RATIO <= textArea.height;
    });

    expect(undersizedPhrases).toEqual([]);
  });

  it("has a translation that fits the footer", () => {
    const fitsOnLine = (line: string) =>
      measureRegular(line) * TRANSLATION_FONT_SIZE <= screenSize.width - FOOTER_CONTROLS_WIDTH;
    const overflowingTranslations = phrases
      .map(({ english }) => english)
      .filter((english) => countMinimumLines(english.split(" "), fitsOnLine) * TRANSLATION_LINE_HEIGHT > footerHeight);

    expect(overflowingTranslations).toEqual([]);
  });
});

describe("the line height", () => {
  it("clips no glyph of the built pack's Georgian", () => {
    const font = BUNDLED_FONTS.semibold;
    const halfLeading = (LINE_HEIGHT_RATIO * font.unitsPerEm - (font.ascent - font.descent)) / 2;
    const characters = new Set(phrases.flatMap(({ georgian }) => [...georgian]));

    const { minY, maxY } = font.layout([...characters].join("")).bbox;

    expect(maxY).toBeLessThanOrEqual(font.ascent + halfLeading);
    expect(minY).toBeGreaterThanOrEqual(font.descent - halfLeading);
  });
});

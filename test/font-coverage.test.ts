import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import ts from "typescript";

import licenses from "@/assets/licenses.json";
import { readCurrentPack } from "@/scripts/content/content-directory";

import { BUNDLED_FONTS } from "./bundled-fonts";

/** Layout handles these without a glyph. */
const CONTROL_CHARACTERS = ["\n", "\r", "\t"];
const EXCERPT_RADIUS = 30;

/** Returns every string in a JSON value. */
function listJsonStrings(value: unknown): string[] {
  if (typeof value === "string") {
    return [value];
  }
  return typeof value === "object" && value !== null ? Object.values(value).flatMap(listJsonStrings) : [];
}

/** Returns the string, template and JSX text of a module, with escapes and entities decoded. */
function listSourceStrings(fileName: string, sourceText: string): string[] {
  const compilerOptions = { jsx: ts.JsxEmit.React, target: ts.ScriptTarget.Latest };
  const { outputText } = ts.transpileModule(sourceText, { fileName, compilerOptions });
  const strings: string[] = [];

  function visitNode(node: ts.Node): void {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
      strings.push(node.text);
    }
    node.forEachChild(visitNode);
  }

  visitNode(ts.createSourceFile("output.js", outputText, ts.ScriptTarget.Latest));
  return strings;
}

function listDirectoryStrings(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .flatMap((fileName) => listSourceStrings(fileName, readFileSync(path.join(directory, fileName), "utf8")));
}

/** Describes each character of `strings` that either font weight lacks, with an excerpt around its first use. */
function listMissingCharacters(strings: string[]): string[] {
  const text = strings.join("\n");
  const fonts = Object.values(BUNDLED_FONTS);
  return [...new Set(text)]
    .filter((character) => !CONTROL_CHARACTERS.includes(character))
    .map((character) => ({ codePoint: character.codePointAt(0)!, index: text.indexOf(character) }))
    .filter(({ codePoint }) => fonts.some((font) => !font.hasGlyphForCodePoint(codePoint)))
    .map(({ codePoint, index }) => {
      const excerpt = text.substring(index - EXCERPT_RADIUS, index + EXCERPT_RADIUS);
      return `U+${codePoint.toString(16).padStart(4, "0")} in: ${excerpt}`;
    });
}

describe("both bundled font weights", () => {
  it.each([
    ["the built pack", () => listJsonStrings(readCurrentPack("build/content"))],
    ["assets/licenses.json", () => listJsonStrings(licenses)],
    ["app/", () => listDirectoryStrings("app")],
    ["lib/components/", () => listDirectoryStrings("lib/components")],
    [
      "the messages outside components",
      () => ["lib/hooks", "lib/download", "lib/reports"].flatMap(listDirectoryStrings),
    ],
  ])("contain every character of %s", (_description, listStrings) => {
    const strings = listStrings();

    expect(strings).not.toHaveLength(0);
    expect(listMissingCharacters(strings)).toEqual([]);
  });
});

describe("the coverage check", () => {
  it.each(["<Text>Next →</Text>", "<Text>Next &rarr;</Text>", '<Button label="→" />', "`${count} →`", '"\\u2192"'])(
    "finds the missing arrow in %s",
    (expression) => {
      const strings = listSourceStrings("example.tsx", `export const label = ${expression};`);

      expect(listMissingCharacters(strings)).toEqual([expect.stringContaining("U+2192")]);
    },
  );
});

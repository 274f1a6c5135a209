import { readFileSync, writeFileSync } from "node:fs";

import { type Options, ripOne } from "license-ripper";

import { runCommand } from "@/server/run-command";

import { getPackageName, listBundledPackages } from "./bundle-sources";

interface LicenseEntry {
  name: string;
  license: string;
  texts: string[];
}

const ASSET_LICENSES = [
  { name: "Noto Emoji (Google)", license: "Apache-2.0", files: ["licenses/noto-emoji.txt", "licenses/apache-2.0.txt"] },
  {
    name: "Noto Sans Georgian",
    license: "OFL-1.1",
    files: ["node_modules/@expo-google-fonts/noto-sans-georgian/LICENSE_FONT"],
  },
  { name: "Material Design Icons (Pictogrammers)", license: "Apache-2.0", files: ["licenses/apache-2.0.txt"] },
];

/** MIT packages that ship no licence file, each with the file of the project that publishes it. */
const PARENT_LICENSE_FILES: [RegExp, string][] = [
  [/^(@react-native\/|metro-)/, "node_modules/react-native/LICENSE"],
  [/^(expo-router|@expo\/ui)$/, "node_modules/expo/LICENSE"],
  [/^standard-navigation$/, "licenses/standard-navigation.txt"],
];

runCommand(async () => {
  const assetEntries = ASSET_LICENSES.map(({ files, ...entry }) => ({
    ...entry,
    texts: files.map((file) => readFileSync(file, "utf8")),
  }));
  const packageEntries = await Promise.all(listBundledPackages().map(readPackageLicense));
  const entries = [...new Map([...assetEntries, ...packageEntries].map((entry) => [entry.name, entry])).values()];
  const texts = [...new Set(entries.flatMap((entry) => entry.texts))];
  const packages = entries.map(({ name, license, texts: entryTexts }) => ({
    name,
    license,
    textIndices: entryTexts.map((text) => texts.indexOf(text)),
  }));
  writeFileSync("assets/licenses.json", `${JSON.stringify({ packages, texts: texts.map(unwrapLines) }, null, 1)}\n`);
  console.log(`Wrote ${packages.length} licences to assets/licenses.json.`);
});

async function readPackageLicense(packageDirectory: string): Promise<LicenseEntry> {
  const name = getPackageName(packageDirectory);
  const file = PARENT_LICENSE_FILES.find(([pattern]) => pattern.test(name))?.[1];
  const options: Options =
    file === undefined ? {} : { overrides: { [name]: { licenseExpression: "MIT", licenses: [{ file }] } } };
  const resolvedPackage = await ripOne(packageDirectory, options);
  if (!resolvedPackage || resolvedPackage.licenses.length === 0) {
    throw new Error(`${name} has no licence text. Add it to PARENT_LICENSE_FILES.`);
  }
  const fileLicenses = resolvedPackage.licenses.filter(({ source }) => source !== "readme");
  // A README's licence section only refers to the licence file, where there is one.
  const licenses = fileLicenses.length > 0 ? fileLicenses : resolvedPackage.licenses;
  return { name, license: resolvedPackage.licenseExpression, texts: licenses.map(({ text }) => text) };
}

/** Joins the lines of each paragraph, so that a phone can wrap them at its own width. */
function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .join("\n\n");
}

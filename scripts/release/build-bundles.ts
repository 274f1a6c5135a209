import licenses from "@/assets/licenses.json";
import { runCommand } from "@/server/run-command";

import { buildContent } from "../content/build-content";
import { runExpo } from "../expo-cli";
import { getPackageName, listBundledPackages, listBundleSources, PLATFORMS } from "./bundle-sources";

runCommand(async () => {
  await buildContent();
  runExpo([
    "export",
    "--source-maps",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...process.argv.slice(2),
  ]);
  PLATFORMS.forEach(assertNoDevelopmentSources);
  assertLicensesListed();
});

function assertNoDevelopmentSources(platform: string): void {
  const sources = listBundleSources(platform);
  if (!sources.includes("index.tsx")) {
    throw new Error(`The ${platform} source map does not list the release entry index.tsx.`);
  }
  const developmentSources = sources.filter((source) => /^(dev|test|e2e)\//.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development files: ${developmentSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} source files, none from dev/.`);
}

function assertLicensesListed(): void {
  const listedNames = new Set(licenses.packages.map(({ name }) => name));
  const unlistedNames = listBundledPackages()
    .map(getPackageName)
    .filter((name) => !listedNames.has(name));
  if (unlistedNames.length > 0) {
    throw new Error(`assets/licenses.json lacks ${unlistedNames.join(", ")}. Run "npm run licenses".`);
  }
}

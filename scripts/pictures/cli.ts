import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { Argument, Command } from "commander";

import { runCommand } from "@/server/run-command";

import { checkPictureReferences } from "../content/checks/picture-references";
import { assertNoErrors, formatErrors } from "../content/content-error";
import { readSources } from "../content/sources";
import { ROOT_DIRECTORY, SOURCE_DIRECTORY } from "../paths";
import { startProgressBar } from "../progress-bar";
import { buildPictures } from "./build-pictures";
import { checkCoverage } from "./check-coverage";
import { checkPictures } from "./check-pictures";
import { renderContactSheet } from "./contact-sheet";
import { selectSheet, SHEET_KINDS, type SheetKind } from "./select-sheet";
import { readPictureSources } from "./sources";

const PICTURES_DIRECTORY = path.join(SOURCE_DIRECTORY, "pictures");
const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, "assets");

async function runRender(): Promise<void> {
  const sources = readPictureSources(PICTURES_DIRECTORY);
  const summary = await buildPictures(sources, ASSETS_DIRECTORY, startProgressBar);
  const { renderedCount, unchangedCount, deletedFileCount } = summary;
  console.log(`Pictures: ${renderedCount} rendered, ${unchangedCount} unchanged, ${deletedFileCount} files deleted.`);
}

function runCheck(): void {
  const sources = readPictureSources(PICTURES_DIRECTORY);
  assertNoErrors(sources.errors);
  const textSources = readSources(SOURCE_DIRECTORY);
  assertNoErrors([
    ...checkCoverage(sources.scenes, textSources.topics),
    ...checkPictureReferences(textSources),
    ...checkPictures(sources, ASSETS_DIRECTORY),
  ]);
  console.log(`No errors in ${sources.scenes.length} scenes and ${sources.words.length} word pictures.`);
}

async function runSheet(kind: SheetKind, filters: string[], { output }: { output: string }): Promise<void> {
  const sources = readPictureSources(PICTURES_DIRECTORY);
  if (sources.errors.length > 0) {
    console.warn(`Skipped unreadable files:\n${formatErrors(sources.errors)}`);
  }
  const sheet = selectSheet(kind, filters, sources, kind === "words" ? readSources(SOURCE_DIRECTORY).words : []);
  if (sheet.tiles.length === 0) {
    throw new Error(`No ${kind} match the filters [${filters.join(", ")}].`);
  }
  const { image, warnings } = await renderContactSheet(sheet);
  for (const warning of warnings) {
    console.warn(warning);
  }
  mkdirSync(path.dirname(output), { recursive: true });
  writeFileSync(output, image);
  console.log(`Wrote ${sheet.tiles.length} ${kind} to ${output}.`);
}

const program = new Command("pictures");

program
  .command("render", { isDefault: true })
  .description("render the pictures whose sources changed, and delete unused output")
  .action(runRender);

program.command("check").description("check the sources and the output, without rendering").action(runCheck);

program
  .command("sheet")
  .description("render a labelled contact sheet from the sources")
  .addArgument(new Argument("<kind>", "the kind of picture").choices(SHEET_KINDS))
  .argument("[filters...]", "names, ids or topic ids; the default is all")
  .requiredOption("--output <file>", "the PNG file to write")
  .action(runSheet);

runCommand(() => program.parseAsync());

import { existsSync } from "node:fs";
import path from "node:path";

import { Command } from "commander";

import { runCommand } from "@/server/run-command";

import { buildContent, type BuildOptions } from "./build-content";
import { addBuildOptions } from "./build-options";
import { checkContent } from "./check-content";
import { assertNoErrors } from "./content-error";
import { isInside } from "./files";
import { readSources } from "./sources";

const program = addBuildOptions(new Command("npm run content --"));

program
  .command("build", { isDefault: true })
  .description("check the sources, then build the clips, the archive and the pack")
  .action(async () => {
    await buildContent(program.opts<BuildOptions>());
    console.error("Content is up to date.");
  });

program
  .command("check")
  .description("list the errors in the sources")
  .argument("[paths...]", "report only on these files or directories")
  .option("--no-word-links", "do not require a word for each token")
  .action(async (paths: string[], options: { wordLinks: boolean }) => {
    const { sourceDirectory } = program.opts<BuildOptions>();
    const unknownPath = paths.find((selectedPath) => !existsSync(selectedPath) || !isInside(selectedPath, sourceDirectory));
    if (unknownPath !== undefined) {
      throw new Error(`"${unknownPath}" is not a file or directory under ${sourceDirectory}.`);
    }
    const isSelected = (file: string): boolean => paths.length === 0 || paths.some((parent) => isInside(file, parent));
    const sources = readSources(sourceDirectory);
    const errors = await checkContent(sources, options);
    // An unreadable index, word file or list suspends checks of other files, so it is always reported.
    const blockingErrors = sources.errors.filter(
      ({ file }) => !["situations", "recordings"].some((name) => isInside(file, path.join(sourceDirectory, name))),
    );
    assertNoErrors(errors.filter((error) => isSelected(error.file) || blockingErrors.includes(error)));

    const [phraseCount, wordCount] = [sources.phrases, sources.words].map(
      (entries) => entries.filter((entry) => isSelected(entry.getLocation().file)).length,
    );
    console.log(`No errors in ${phraseCount} phrases and ${wordCount} words.`);
  });

runCommand(() => program.parseAsync());

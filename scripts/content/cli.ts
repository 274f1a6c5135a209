import path from "node:path";

import { Command } from "commander";

import { SOURCE_DIRECTORY } from "../paths";
import { runCommand } from "../run-command";
import { checkContent } from "./check-content";
import { assertNoErrors } from "./content-error";
import { readSources } from "./sources";

const program = new Command("content");

program
  .command("check")
  .argument("[paths...]")
  .option("--no-word-links")
  .action(async (paths: string[], options: { wordLinks: boolean }) => {
    const sources = readSources(SOURCE_DIRECTORY);
    const isSelected = (file: string): boolean => paths.length === 0 || paths.some((p) => !path.relative(p, file).startsWith(".."));
    assertNoErrors((await checkContent(sources, options)).filter((error) => isSelected(error.file)));
    console.log(`No errors in ${sources.phrases.filter((p) => isSelected(p.getLocation().file)).length} phrases.`);
  });

runCommand(() => program.parseAsync());

import { Command, Option } from "commander";

import type { Pack } from "@/lib/pack/schema";

import { buildContent, type BuildOptions } from "../content/build-content";
import { readCurrentPack } from "../content/content-directory";
import { formatCsv } from "./csv";

interface ExportOptions extends BuildOptions {
  json?: boolean;
  csv?: "phrases" | "words";
}

export const exportCommand: Command = new Command("export")
  .description("print the built pack")
  .addOption(new Option("--json", "the whole pack").conflicts("csv"))
  .addOption(new Option("--csv <table>", "a table for a reviewer or a voice actor").choices(["phrases", "words"]))
  .action(async () => {
    const options = exportCommand.optsWithGlobals<ExportOptions>();
    if (!options.json && options.csv === undefined) {
      throw new Error("Specify --json, --csv phrases or --csv words.");
    }
    const pack = readCurrentPack(await buildContent(options));
    process.stdout.write(FORMATTERS[options.csv ?? "json"](pack));
  });

const FORMATTERS = {
  json: ({ topics, situations, phrases, words, dictTopics, patterns }: Pack): string =>
    `${JSON.stringify({ topics, situations, phrases, words, dictTopics, patterns })}\n`,

  phrases: ({ phrases }: Pack): string =>
    formatCsv(
      phrases.map((phrase) => ({ ...phrase, recordingFile: `${phrase.id}.wav` })),
      ["id", "situationId", "english", "georgian", "translit", "speaker", "register", "note", "recordingFile"],
    ),

  words: ({ words }: Pack): string =>
    formatCsv(
      words.map((word) => ({
        ...word,
        forms: word.forms.map(({ georgian, english }) => `${georgian}: ${english}`).join("\n"),
        recordingFile: `${word.id}.wav`,
      })),
      ["id", "dictTopicId", "english", "georgian", "translit", "usage", "forms", "recordingFile"],
    ),
};

import { Command } from "commander";

import { runCommand } from "@/server/run-command";

import { addBuildOptions } from "../content/build-options";
import { exportCommand } from "./export-command";
import { publishCommand } from "./publish-command";
import { reportsCommand } from "./reports-command";

// A reader such as `head` closes the pipe early, which is not a failure.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") {
    throw error;
  }
});

const program = addBuildOptions(new Command("npm run editor --"))
  .description("The content editor's commands")
  .addCommand(exportCommand)
  .addCommand(publishCommand)
  .addCommand(reportsCommand);

runCommand(() => program.parseAsync());

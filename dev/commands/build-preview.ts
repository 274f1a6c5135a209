import { buildContent } from "@/scripts/content/build-content";
import { runExpo } from "@/scripts/expo-cli";
import { PREVIEW_DIRECTORY } from "@/scripts/paths";
import { runCommand } from "@/server/run-command";

runCommand(async () => {
  await buildContent();
  runExpo(["export", "--platform", "web", "--output-dir", PREVIEW_DIRECTORY, "dev"]);
});

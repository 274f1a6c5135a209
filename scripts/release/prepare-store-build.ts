import { loadEnvironmentFile } from "@/server/environment";
import { runCommand } from "@/server/run-command";

import { buildContent } from "../content/build-content";
import { readCurrentPack } from "../content/content-directory";
import { readRelease } from "../content/release";
import { runExpo } from "../expo-cli";
import { SOURCE_DIRECTORY } from "../paths";
import { assertStoreReady } from "./store-requirements";

runCommand(async () => {
  loadEnvironmentFile();
  assertStoreReady(
    readCurrentPack(await buildContent()),
    readRelease(SOURCE_DIRECTORY),
    process.env.EXPO_PUBLIC_SERVER_URL,
  );
  runExpo(["prebuild", "--clean", ...process.argv.slice(2)]);
});

import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

import { EXPO_CLI_PATH } from "@/scripts/expo-cli";
import { ROOT_DIRECTORY } from "@/scripts/paths";

const AUTOLINKING_CLI_PATH = require.resolve("expo/bin/autolinking");

async function runJsonCommand(projectDirectory: string, commandArguments: string[]) {
  const { stdout } = await promisify(execFile)(process.execPath, [...commandArguments, "--json"], {
    cwd: path.join(ROOT_DIRECTORY, projectDirectory),
  });
  return JSON.parse(stdout);
}

/** Lists the native source directory of each Expo module and React Native library that autolinking finds. */
async function listLinkedDirectories(projectDirectory: string, platform: "android" | "ios"): Promise<string[]> {
  const [{ modules }, { dependencies }] = await Promise.all(
    ["resolve", "react-native-config"].map((command) =>
      runJsonCommand(projectDirectory, [AUTOLINKING_CLI_PATH, command, "--platform", platform]),
    ),
  );
  const libraries = Object.keys(dependencies).map((name) => dependencies[name].platforms[platform]);
  const directories =
    platform === "android"
      ? [...modules.flatMap(({ projects }) => projects), ...libraries].map(({ sourceDir }) => sourceDir)
      : [
          ...modules.flatMap(({ pods }) => pods).map(({ podspecDir }) => podspecDir),
          ...libraries.map(({ podspecPath }) => path.dirname(podspecPath)),
        ];
  return directories.sort();
}

/** Describes the native projects that Expo would generate in `projectDirectory`, without writing them. */
export async function inspectNativeProject(projectDirectory: string) {
  const config = await runJsonCommand(projectDirectory, [EXPO_CLI_PATH, "config", "--type", "introspect"]);
  const { android, ios } = config._internal.modResults;
  return {
    applicationIds: { android: config.android.package, ios: config.ios.bundleIdentifier },
    androidManifest: android.manifest.manifest,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    linkedDirectories: {
      android: await listLinkedDirectories(projectDirectory, "android"),
      ios: await listLinkedDirectories(projectDirectory, "ios"),
    },
  };
}

export type NativeProject = Awaited<ReturnType<typeof inspectNativeProject>>;

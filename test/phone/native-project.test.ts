import { existsSync } from "node:fs";
import path from "node:path";

import { XML } from "expo/config-plugins";

import { inspectNativeProject, type NativeProject } from "./native-project";

let projects: Record<"release" | "development", NativeProject>;

/** Returns the app's manifest and those of its linked libraries. Manifests inside Maven artifacts are not included. */
async function readAndroidManifests({ androidManifest, linkedDirectories }: NativeProject) {
  const libraryDocuments = await Promise.all(
    linkedDirectories.android
      .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  return [androidManifest, ...libraryDocuments.map(({ manifest }) => manifest)];
}

function listMergedPermissions(manifests): string[] {
  const declarations = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []).map(({ $ }) => $);
  const permissions = new Set<string>(declarations.map((attributes) => attributes["android:name"]));
  for (const attributes of declarations) {
    if (attributes["tools:node"] === "remove") {
      permissions.delete(attributes["android:name"]);
    }
  }
  return [...permissions].sort();
}

beforeAll(async () => {
  projects = { release: await inspectNativeProject("."), development: await inspectNativeProject("dev") };
});

describe.each(["release", "development"] as const)("the %s project", (projectName) => {
  it("requests only the Android permissions that it uses", async () => {
    expect(listMergedPermissions(await readAndroidManifests(projects[projectName]))).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.VIBRATE",
    ]);
  });

  it("declares no Android service", async () => {
    const manifests = await readAndroidManifests(projects[projectName]);

    const applications = manifests.flatMap(({ application = [] }) => application);

    expect(applications.flatMap(({ service = [] }) => service)).toEqual([]);
  });

  it("requests no iOS permission, background mode or entitlement", () => {
    const { infoPlist, entitlements } = projects[projectName];

    expect(Object.keys(infoPlist).filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key))).toEqual([]);
    expect(entitlements).toEqual({});
  });

  it("applies the backup rules on every Android version", () => {
    expect(projects[projectName].androidManifest.application[0].$).toMatchObject({
      "android:allowBackup": "true",
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  it("includes AsyncStorage in the iOS backup", () => {
    expect(projects[projectName].infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it("opts out of Android's right-to-left layout", () => {
    expect(projects[projectName].androidManifest.application[0].$["android:supportsRtl"]).toBe("false");
  });

  it("registers the icon font at launch on iOS", () => {
    expect(projects[projectName].infoPlist.UIAppFonts).toContain("MaterialDesignIcons.ttf");
  });
});

describe.each(["android", "ios"] as const)("on %s", (platform) => {
  it("links the same native modules into both projects", () => {
    const releaseDirectories = projects.release.linkedDirectories[platform];

    expect(releaseDirectories).toContainEqual(expect.stringContaining("expo-audio"));
    expect(releaseDirectories).toContainEqual(expect.stringContaining("react-native-screens"));
    expect(projects.development.linkedDirectories[platform]).toEqual(releaseDirectories);
  });

  it("gives the development build its own application id", () => {
    expect(projects.development.applicationIds[platform]).toBe(`${projects.release.applicationIds[platform]}.dev`);
  });
});

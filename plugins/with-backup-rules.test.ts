import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { compileModsAsync, XML } from "expo/config-plugins";

import { createTemporaryDirectory } from "@/test/temporary-directory";

import { withBackupRules } from "./with-backup-rules";

const projectRoot = createTemporaryDirectory();
const sourceDirectory = path.join(projectRoot, "android/app/src/main");
const EXPECTED_RULES = { exclude: [{ $: { domain: "file", path: "offline/" } }] };

const readResource = (name: string) => XML.readXMLAsync({ path: path.join(sourceDirectory, `res/xml/${name}.xml`) });

beforeAll(async () => {
  mkdirSync(sourceDirectory, { recursive: true });
  writeFileSync(
    path.join(sourceDirectory, "AndroidManifest.xml"),
    '<manifest><application android:name=".MainApplication" /></manifest>',
  );
  await compileModsAsync(withBackupRules({ name: "App", slug: "app" }), { projectRoot, platforms: ["android"] });
});

it("excludes only the downloads from the backup of Android 11 and older", async () => {
  expect(await readResource("backup_rules")).toEqual({ "full-backup-content": EXPECTED_RULES });
});

it("excludes only the downloads from the cloud backup of Android 12 and newer", async () => {
  expect(await readResource("data_extraction_rules")).toEqual({
    "data-extraction-rules": { "cloud-backup": [EXPECTED_RULES] },
  });
});

import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, withDangerousMod } from "expo/config-plugins";

import { OFFLINE_DIRECTORY_NAME } from "../lib/files/offline-directory";

const EXCLUSION = `<exclude domain="file" path="${OFFLINE_DIRECTORY_NAME}/" />`;

/** Android 11 and older read `backup_rules`, and newer versions read `data_extraction_rules`. */
const RULE_RESOURCES = {
  backup_rules: `<full-backup-content>${EXCLUSION}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${EXCLUSION}</cloud-backup></data-extraction-rules>`,
};

/** Excludes the downloaded audio from Android's backup, which stops altogether for an app with over 25 MB. */
export function withBackupRules(config: ExpoConfig): ExpoConfig {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    return modConfig;
  });

  return withDangerousMod(configWithManifest, [
    "android",
    async (modConfig) => {
      const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(resourceDirectory, { recursive: true });
      for (const [name, xml] of Object.entries(RULE_RESOURCES)) {
        await writeFile(path.join(resourceDirectory, `${name}.xml`), xml);
      }
      return modConfig;
    },
  ]);
}

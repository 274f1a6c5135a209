import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { formatDate } from "@/lib/format";
import { useCatalog } from "@/lib/hooks/use-pack";

import { ScrollColumn } from "../common/list";
import { Screen } from "../common/screen";
import { DownloadPanel } from "../download/download-panel";
import { PlaybackSection } from "./playback-section";
import { PremiumSection } from "./premium-section";
import { ReportsSection } from "./reports-section";
import { SettingsRow, SettingsSection } from "./settings-row";

export function SettingsScreen(): ReactElement {
  const { version, publishedAt } = useCatalog();
  return (
    <Screen title="Settings">
      <ScrollColumn>
        <SettingsSection title="Offline audio">
          <DownloadPanel />
        </SettingsSection>
        <PlaybackSection />
        <PremiumSection />
        <ReportsSection />
        <SettingsSection title="About">
          <SettingsRow
            title="The Georgian in this app"
            caption="The voice is synthesised, and no native speaker has checked the text yet."
          />
          <SettingsRow title="Content version" caption={`${version}, published ${formatDate(publishedAt)}`} />
          <SettingsRow title="App version" caption={Constants.expoConfig?.version} />
          <SettingsRow title="Third-party licences" onPress={() => router.navigate("/licenses")} />
        </SettingsSection>
      </ScrollColumn>
    </Screen>
  );
}

import type { ReactElement } from "react";

import { useSetting } from "@/lib/hooks/use-setting";
import type { Speed } from "@/lib/playback/playback-machine";
import { SLOW_RATES } from "@/lib/settings/settings";

import { ChoiceGroup } from "../common/choice-group";
import { SettingsRow, SettingsSection } from "./settings-row";

const SPEED_CHOICES: { value: Speed; label: string }[] = [
  { value: "normal", label: "Normal" },
  { value: "slow", label: "Slow" },
];
const RATE_CHOICES = SLOW_RATES.map((value) => ({ value, label: `${value}×` }));
const TRANSLIT_CHOICES = [
  { value: true, label: "On" },
  { value: false, label: "Off" },
];

export function PlaybackSection(): ReactElement {
  const [firstSpeed, setFirstSpeed] = useSetting("firstSpeed");
  const [slowRate, setSlowRate] = useSetting("slowRate");
  const [showTranslit, setShowTranslit] = useSetting("showTranslit");
  return (
    <SettingsSection title="Listening and reading">
      <SettingsRow title="Default playback speed" caption="The speed of your first tap on a speaker.">
        <ChoiceGroup
          label="Default playback speed"
          choices={SPEED_CHOICES}
          value={firstSpeed}
          onChange={setFirstSpeed}
        />
      </SettingsRow>
      <SettingsRow title="Slow speed">
        <ChoiceGroup label="Slow speed" choices={RATE_CHOICES} value={slowRate} onChange={setSlowRate} />
      </SettingsRow>
      <SettingsRow title="Transliteration" caption="Latin letters under the Georgian.">
        <ChoiceGroup
          label="Transliteration"
          choices={TRANSLIT_CHOICES}
          value={showTranslit}
          onChange={setShowTranslit}
        />
      </SettingsRow>
    </SettingsSection>
  );
}

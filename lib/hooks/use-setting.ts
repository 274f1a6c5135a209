import { useStore } from "zustand";

import { useRuntime } from "../contexts/runtime-context";
import type { Settings } from "../settings/settings";
import { showSaveFailureToast } from "../toasts";

export function useSetting<Name extends keyof Settings>(name: Name): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useRuntime();
  return [
    useStore(settings, (current) => current[name]),
    (value) => void settings.updateValue((current) => ({ ...current, [name]: value })).catch(showSaveFailureToast),
  ];
}

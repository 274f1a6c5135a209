import { type ComponentType, createElement } from "react";
import { create } from "zustand";

import type * as DeferredModule from "./deferred-module";

const useDeferredStore = create<{ module?: typeof DeferredModule }>(() => ({}));

export async function loadDeferredComponents(): Promise<void> {
  useDeferredStore.setState({ module: await import("./deferred-module") });
}

/** Unlike `React.lazy`, this renders a component that is already loaded without suspending first. */
function deferComponent<Props extends object>(
  selectComponent: (module: typeof DeferredModule) => ComponentType<Props>,
): ComponentType<Props> {
  return function DeferredComponent(props) {
    const { module } = useDeferredStore();
    return module && createElement(selectComponent(module), props);
  };
}

export const AllWordsScreen = deferComponent((module) => module.AllWordsScreen);
export const LicensesScreen = deferComponent((module) => module.LicensesScreen);
export const LicenseTextScreen = deferComponent((module) => module.LicenseTextScreen);
export const SavedScreen = deferComponent((module) => module.SavedScreen);
export const SheetHost = deferComponent((module) => module.SheetHost);
export const ShowScreen = deferComponent((module) => module.ShowScreen);

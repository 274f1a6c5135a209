import "@/index";
import "@/lib/components/app-shell/deferred-module";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { router } from "expo-router";
import { cloneElement, type ReactElement } from "react";

import { routeContext } from "@/lib/components/app-shell/route-context";
import { useSheetStore } from "@/lib/hooks/use-sheet-store";
import { ENTITLEMENT_FORMAT } from "@/lib/premium/entitlement";
import type { AppServices } from "@/lib/runtime/app-services";
import { writeStoredValue } from "@/lib/storage/stored-format";

const SETTLE_DURATION_MS = 200;

// With a cold Jest cache, compiling the screens inside the first test would count against its timeout.
routeContext.keys().forEach((key) => routeContext(key));

const renderRoot = jest.mocked(registerRootComponent).mock.calls[0]![0] as () => ReactElement<{
  services: AppServices;
}>;

/** Mounts the release entry's root. The app keeps one runtime per `services` object, so each mount gets a copy. */
export async function launchApp(): Promise<void> {
  useSheetStore.setState(useSheetStore.getInitialState());
  const root = renderRoot();
  render(cloneElement(root, { services: { ...root.props.services } }));
  await advanceTime(SETTLE_DURATION_MS);
  // The other screens load after the first has rendered.
  await advanceTime(SETTLE_DURATION_MS);
}

export async function launchAsSubscriber(): Promise<void> {
  await writeStoredValue(AsyncStorage, ENTITLEMENT_FORMAT, {
    premium: true,
    plan: "yearly",
    checkedAt: new Date().toISOString(),
  });
  await launchApp();
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  expect(listStringsOutsideText()).toEqual([]);
}

/** Such a string is an error on a phone, but not in a browser or in the test renderer. */
function listStringsOutsideText(): string[] {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === "string" && String(type) !== "Text")
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === "string");
}

/** Runs `action`, and then the renders, effects and short timers that follow from it. */
export async function performAction(action: () => void): Promise<void> {
  await act(async () => action());
  await advanceTime(SETTLE_DURATION_MS);
}

export function openRoute(path: string): Promise<void> {
  return performAction(() => router.navigate(path));
}

/** `userEvent.press` would start Android's ripple, whose native commands the preset does not mock. */
export function pressControl(name: string, role = "button"): Promise<void> {
  return performAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

import { screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { device } from "./fake-device";
import { launchAsSubscriber, openRoute, performAction, pressControl } from "./launch-app";
import { PHRASE } from "./pack-items";

const pressBack = () => performAction(() => DeviceEventEmitter.emit("hardwareBackPress"));

beforeEach(launchAsSubscriber);

describe("Back", () => {
  it("closes a sheet and keeps the screen under it", async () => {
    await openRoute(`/phrase/${PHRASE.id}`);
    await pressControl("Report a problem");

    await pressBack();

    expect(screen.queryByRole("button", { name: "Send" })).not.toBeOnTheScreen();
    expect(screen.getByTestId("phrase-tokens")).toBeOnTheScreen();
  });

  it("returns from full screen to its phrase and releases the wake lock", async () => {
    await openRoute(`/phrase/${PHRASE.id}`);
    await pressControl("Show full screen");

    await pressBack();

    expect(screen.getByTestId("phrase-tokens")).toBeOnTheScreen();
    expect(device.wakeLockTags.size).toBe(0);
  });

  it("returns from another tab to Topics", async () => {
    await pressControl("Dictionary", "tab");
    expect(screen.getByRole("tab", { name: "Dictionary" })).toBeSelected();

    await pressBack();

    expect(screen.getByRole("tab", { name: "Topics" })).toBeSelected();
  });
});

describe("the navigation bar", () => {
  beforeEach(() => openRoute(`/show/${PHRASE.id}`));

  it("is hidden in full screen", () => {
    expect(device.navigationBar.isHidden).toBe(true);
  });

  it("returns after full screen, with dark buttons on the light theme", async () => {
    await pressBack();

    expect(device.navigationBar).toEqual({ isHidden: false, buttonStyle: "dark" });
  });
});

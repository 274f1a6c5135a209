import { fireEvent, screen } from "@testing-library/react-native";
import { fetch } from "expo/fetch";
import { Linking, Platform } from "react-native";

import { device } from "./fake-device";
import { launchAsSubscriber, openRoute, performAction, pressControl } from "./launch-app";
import { PHRASE } from "./pack-items";

beforeEach(async () => {
  await launchAsSubscriber();
  await openRoute(`/phrase/${PHRASE.id}`);
});

describe("full screen", () => {
  it("holds the wake lock only while it is open", async () => {
    expect(device.wakeLockTags.size).toBe(0);

    await pressControl("Show full screen");
    expect(device.wakeLockTags.size).toBe(1);

    await performAction(() => fireEvent.press(screen.getByHintText("Closes full screen")));
    expect(device.wakeLockTags.size).toBe(0);
  });

  it("releases the wake lock when a link opens another screen over it", async () => {
    await pressControl("Show full screen");

    await openRoute("/settings");

    expect(device.wakeLockTags.size).toBe(0);
  });
});

describe("Saved", () => {
  it("removes a row by its screen-reader action", async () => {
    await pressControl(`Save: ${PHRASE.english}`);
    await openRoute("/saved");
    const row = screen.getByRole("button", { name: PHRASE.georgian });
    const action = row.props.accessibilityActions.find(({ label }) => label === "Remove");

    await performAction(() => fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: action.name } }));

    expect(screen.getByText("No saved phrases yet")).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  it("opens the subscriptions page of the platform's store", async () => {
    const expectedUrls = {
      ios: "https://apps.apple.com/account/subscriptions",
      android: "https://play.google.com/store/account/subscriptions",
    };
    await openRoute("/settings");

    await pressControl("Manage subscription");

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrls[Platform.OS]);
  });
});

describe("a download that leaves Wi-Fi", () => {
  const countOpenArchiveRequests = () =>
    jest.mocked(fetch).mock.calls.filter(([url, init]) => `${url}`.includes("/archive/") && !init?.signal?.aborted)
      .length;

  beforeEach(async () => {
    await openRoute("/settings");
    await pressControl("Download");
    await performAction(() => device.networkListeners.forEach((listener) => listener({ type: "CELLULAR" })));
  });

  it("stops and asks about mobile data", () => {
    expect(screen.getByRole("heading", { name: "Continue on mobile data?" })).toBeOnTheScreen();
    expect(countOpenArchiveRequests()).toBe(0);
  });

  it("continues once the user allows mobile data", async () => {
    await pressControl("Use mobile data");

    expect(countOpenArchiveRequests()).toBeGreaterThan(0);
  });
});

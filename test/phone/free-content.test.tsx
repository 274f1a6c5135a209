import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { createDeferred } from "../deferred";
import { device } from "./fake-device";
import { advanceTime, launchApp, openRoute, performAction, pressControl } from "./launch-app";
import { PHRASE, SITUATION, TOPIC } from "./pack-items";

/** A host element gets a new props object whenever the component that owns it renders. */
function listRowProps(): { rowId: string; props: object }[] {
  return screen
    .getAllByTestId(/^phrase-row-/)
    .flatMap((row) =>
      row.findAll(({ type }) => typeof type === "string").map(({ props }) => ({ rowId: row.props.testID, props })),
    );
}

it("holds the splash screen until the stored state is read", async () => {
  const storedValue = createDeferred<null>();
  jest.mocked(AsyncStorage.getItem).mockReturnValueOnce(storedValue.promise);
  await launchApp();
  expect(device.isSplashScreenVisible).toBe(true);

  await performAction(() => storedValue.resolve(null));

  expect(device.isSplashScreenVisible).toBe(false);
});

it("plays a phrase within three taps of launch", async () => {
  await launchApp();

  await pressControl(TOPIC.title);
  await pressControl(SITUATION.title);
  await pressControl(`Play: ${PHRASE.english}`);

  expect(device.audio.plays).toMatchObject([{ uri: `https://server.invalid/audio/${PHRASE.audioKey}`, rate: 1 }]);
});

it("re-renders no other row while a row plays", async () => {
  await launchApp();
  await openRoute(`/situation/${SITUATION.id}`);
  const propsBeforePlay = new Set(listRowProps().map(({ props }) => props));

  await pressControl(`Play: ${PHRASE.english}`);
  await advanceTime(2000);

  const changedRowIds = listRowProps().flatMap(({ rowId, props }) => (propsBeforePlay.has(props) ? [] : rowId));
  expect(new Set(changedRowIds)).toEqual(new Set([`phrase-row-${PHRASE.id}`]));
});

it("marks Georgian text as Georgian for screen readers", async () => {
  await launchApp();

  await openRoute(`/situation/${SITUATION.id}`);

  expect(screen.getByText(PHRASE.georgian)).toHaveProp("accessibilityLanguage", "ka");
});

it("marks the button of a Georgian word as Georgian for screen readers", async () => {
  await launchApp();

  await openRoute(`/phrase/${PHRASE.id}`);

  expect(screen.getByRole("button", { name: PHRASE.tokens[0]!.surface })).toHaveProp("accessibilityLanguage", "ka");
});

it("says on the Paywall that purchases are unavailable", async () => {
  await launchApp();
  await openRoute(`/phrase/${PHRASE.id}`);

  await pressControl("Show full screen");

  expect(screen.getByText(/^Purchases are unavailable/)).toBeOnTheScreen();
});

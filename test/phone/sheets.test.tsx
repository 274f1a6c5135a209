import BottomSheet, { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { screen, within } from "@testing-library/react-native";

import { launchAsSubscriber, openRoute, performAction, pressControl } from "./launch-app";
import { PHRASE, WORD } from "./pack-items";

/** The test renderer identifies a memoised component by the component that it wraps. */
const findAllMemoized = (memoizedComponent) => screen.UNSAFE_getAllByType(memoizedComponent.type);

beforeEach(async () => {
  await launchAsSubscriber();
  await openRoute(`/phrase/${PHRASE.id}`);
});

it("opens a word's card", async () => {
  await pressControl(PHRASE.tokens[0]!.surface);

  expect(screen.getByText(WORD.usage)).toBeOnTheScreen();
});

it("uses the keyboard-aware input for each report field", async () => {
  await pressControl("Report a problem");

  const labels = findAllMemoized(BottomSheetTextInput).map(({ props }) => props["aria-label"]);

  expect(labels).toEqual(["Comment", "E-mail (optional)"]);
});

// A reused BottomSheet would keep its closed position.
it("mounts a new sheet for the word card after its report is swiped away", async () => {
  await pressControl(PHRASE.tokens[0]!.surface);
  await pressControl("Report a problem");
  const [reportSheet] = findAllMemoized(BottomSheet);

  await performAction(reportSheet!.props.onClose);

  const [wordSheet] = findAllMemoized(BottomSheet);
  expect(within(wordSheet!).getByText("Word card")).toBeOnTheScreen();
  expect(wordSheet === reportSheet).toBe(false);
});

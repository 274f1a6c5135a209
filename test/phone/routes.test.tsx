import { screen } from "@testing-library/react-native";

import licenses from "@/assets/licenses.json";
import { routeContext } from "@/lib/components/app-shell/route-context";

import { launchAsSubscriber, openRoute } from "./launch-app";
import { DICT_TOPIC, FIRST_LISTED_WORD, PATTERN_PHRASE, PHRASE, SITUATION, TOPIC } from "./pack-items";

const ROUTES = [
  { file: "(tabs)/index", path: "/", expectedText: TOPIC.title },
  { file: "(tabs)/dictionary", path: "/dictionary", expectedText: "All words" },
  { file: "(tabs)/saved", path: "/saved", expectedText: "No saved phrases yet" },
  { file: "topic/[id]", path: `/topic/${TOPIC.id}`, expectedText: SITUATION.title },
  { file: "situation/[id]", path: `/situation/${SITUATION.id}`, expectedText: PHRASE.georgian },
  { file: "phrase/[id]", path: `/phrase/${PHRASE.id}`, expectedText: PHRASE.english },
  { file: "pattern/[id]", path: `/pattern/${PATTERN_PHRASE.patternId}`, expectedText: "Swap the word" },
  { file: "show/[id]", path: `/show/${PHRASE.id}`, expectedText: PHRASE.english },
  { file: "words/index", path: "/words", expectedText: FIRST_LISTED_WORD.georgian },
  { file: "words/[id]", path: `/words/${DICT_TOPIC.id}`, expectedText: DICT_TOPIC.title },
  { file: "settings", path: "/settings", expectedText: "Content version" },
  { file: "paywall", path: "/paywall", expectedText: "Alaverdi Premium" },
  { file: "licenses/index", path: "/licenses", expectedText: licenses.packages[0]!.name },
  { file: "licenses/[id]", path: "/licenses/0", expectedText: licenses.packages[0]!.license },
  { file: "+not-found", path: "/no-such-page", expectedText: "Not found" },
];

it("has a case for every route file", () => {
  const routeFiles = routeContext.keys().filter((key) => !key.endsWith("_layout.tsx"));

  expect(ROUTES.map(({ file }) => `./${file}.tsx`).sort()).toEqual(routeFiles.sort());
});

it.each(ROUTES)("renders $file", async ({ path, expectedText }) => {
  await launchAsSubscriber();

  await openRoute(path);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

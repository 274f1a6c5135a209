import { existsSync } from "node:fs";

import { groupByKey, indexById } from "@/lib/collections";
import { readCurrentPack } from "@/scripts/content/content-directory";

import { startScriptProcess } from "./script-process";

const { topics, situations, phrases, words, dictTopics, patterns, audioArchiveBytes } =
  readCurrentPack("build/content");
const phrasesBySituationId = groupByKey(phrases, (phrase) => phrase.situationId);

function countDistinct(values) {
  return new Set(values).size;
}

function countDistinctGeorgian(items) {
  return countDistinct(items.map(({ georgian }) => georgian.replace(/[,.?!]/g, "")));
}

describe("the built phrasebook", () => {
  it("has 14 topics and 170 situations", () => {
    expect([topics.length, situations.length]).toEqual([14, 170]);
  });

  it("has at least 16 phrases in each situation", () => {
    expect(situations.filter(({ id }) => phrasesBySituationId.get(id).length < 16)).toEqual([]);
  });

  it("has what the other person says in each situation but the lists of numbers", () => {
    const oneSidedIds = [...phrasesBySituationId]
      .filter(([, group]) => group.every(({ speaker }) => speaker !== "them"))
      .map(([id]) => id);
    expect(oneSidedIds).toEqual(["count-small", "count-large", "ordinals"]);
  });

  it("has at least 4,000 distinct phrases", () => {
    expect(countDistinctGeorgian(phrases)).toBeGreaterThanOrEqual(4000);
  });

  it("has more than 3,700 distinct phrases outside patterns", () => {
    expect(countDistinctGeorgian(phrases.filter(({ patternId }) => !patternId))).toBeGreaterThan(3700);
  });

  it("frees the first topic and five situations outside it", () => {
    expect(topics.filter(({ isFree }) => isFree).map(({ id }) => id)).toEqual(["basics"]);
    const freeIds = situations.filter(({ isFree, topicId }) => isFree && topicId !== "basics").map(({ id }) => id);
    expect(freeIds.sort()).toEqual(["collapse", "help", "nut-allergy", "prices", "taxi"]);
  });

  it("has at least 60 patterns", () => {
    expect(patterns.length).toBeGreaterThanOrEqual(60);
  });

  it("has at least five fillers in each pattern", () => {
    expect(patterns.filter(({ fillers }) => fillers.length < 5)).toEqual([]);
  });

  it("links every token to a word", () => {
    const wordsById = indexById(words);
    expect(phrases.flatMap(({ tokens }) => tokens).filter(({ wordId }) => !wordsById.has(wordId))).toEqual([]);
  });

  it("gives each word its own usage note", () => {
    expect(
      [...groupByKey(words, ({ usage }) => usage)].filter(([, group]) => group.length > 1).map(([usage]) => usage),
    ).toEqual([]);
  });

  it("has 25 to 35 dictionary topics", () => {
    expect(dictTopics.length).toBeGreaterThanOrEqual(25);
    expect(dictTopics.length).toBeLessThanOrEqual(35);
  });

  it("has no dictionary topic with a tenth of the words", () => {
    const topicSizes = [...groupByKey(words, ({ dictTopicId }) => dictTopicId).values()].map(({ length }) => length);
    expect(Math.max(...topicSizes)).toBeLessThan(words.length / 10);
  });

  it("has an archive of at most 60 MB", () => {
    expect(audioArchiveBytes).toBeLessThanOrEqual(60_000_000);
  });
});

describe("the committed pictures", () => {
  const imageKeys = words.flatMap(({ imageKey }) => imageKey ?? []);

  it("show at least 600 words", () => {
    expect(imageKeys.length).toBeGreaterThanOrEqual(600);
  });

  it("include at least 100 word drawings of our own", () => {
    expect(
      countDistinct(imageKeys.filter((key) => existsSync(`content/pictures/objects/${key}.svg`))),
    ).toBeGreaterThanOrEqual(100);
  });

  it("pass the picture check", async () => {
    expect(await startScriptProcess("scripts/pictures/cli.ts", ["check"]).result).toMatchObject({
      exitCode: 0,
      stderr: "",
    });
  });
});

import packFixture from "@/test/fixtures/pack-v1.json";

import { createPhrasebook } from "../pack/phrasebook";
import { packSchema } from "../pack/schema";
import { describeTarget } from "./report-labels";

const phrasebook = createPhrasebook(packSchema.parse(packFixture));

describe("describeTarget", () => {
  it.each([
    ["phrase", "taxi-01", "Where is the taxi?"],
    ["word", "taksi", "taxi"],
    ["situation", "taxi", "Hailing a taxi"],
  ] as const)("returns the English text of a %s", (targetKind, targetId, expectedText) => {
    expect(describeTarget(phrasebook, { targetKind, targetId })).toBe(expectedText);
  });

  it("describes an item that the pack no longer has", () => {
    expect(describeTarget(phrasebook, { targetKind: "word", targetId: "withdrawn" })).toBe(
      "A word that has been removed",
    );
  });
});

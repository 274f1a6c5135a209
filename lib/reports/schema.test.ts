import { readCurrentPack } from "@/scripts/content/content-directory";
import { REPORT } from "@/test/report-queue-harness";

import { commentSchema, reportSchema } from "./schema";

function listInvalidFields(changes: Record<string, unknown>): string[] {
  const issues = reportSchema.safeParse({ ...REPORT, ...changes }).error?.issues ?? [];
  return issues.map(({ path }) => path.join("."));
}

function getCommentError(comment: string): string | undefined {
  return commentSchema.safeParse(comment).error?.issues[0]?.message;
}

describe("commentSchema", () => {
  describe.each(["a", "ღ", "🍷"])("with the character %s", (character) => {
    it.each([5, 500])("accepts %d characters", (length) => {
      expect(getCommentError(character.repeat(length))).toBeUndefined();
    });

    it("rejects 4 characters", () => {
      expect(getCommentError(character.repeat(4))).toBe("Write at least 5 characters.");
    });

    it("rejects 501 characters", () => {
      expect(getCommentError(character.repeat(501))).toBe("Write at most 500 characters.");
    });
  });

  it("does not count surrounding whitespace", () => {
    expect(getCommentError("  abcd \n")).toBe("Write at least 5 characters.");
  });

  it("trims the comment and keeps its inner line breaks", () => {
    expect(commentSchema.parse(" first\nsecond ")).toBe("first\nsecond");
  });

  it("rejects U+0000", () => {
    expect(getCommentError("abc\0def")).toMatch("invisible character");
  });
});

describe("reportSchema", () => {
  it("accepts a report without an e-mail address", () => {
    expect(listInvalidFields({ email: undefined })).toEqual([]);
  });

  it.each(["nino.k+app@mail.example.ge", "O'Brien@Example.COM"])("accepts the e-mail address %s", (email) => {
    expect(listInvalidFields({ email })).toEqual([]);
  });

  it.each(["", "nino", "nino@", "nino@example", "ni no@example.com"])("rejects the e-mail address %j", (email) => {
    expect(listInvalidFields({ email })).toEqual(["email"]);
  });

  it("rejects an e-mail address of more than 254 characters", () => {
    expect(listInvalidFields({ email: "@example.com".padStart(255, "a") })).toEqual(["email"]);
  });

  it.each([
    ["id", "1"],
    ["targetKind", "topic"],
    ["targetId", ""],
    ["targetId", "taxi 01"],
    ["type", "spelling"],
    ["comment", undefined],
    ["contentVersion", -1],
    ["contentVersion", 1.5],
    ["contentVersion", 2 ** 31],
    ["installId", null],
    ["createdAt", "2027-02-30T12:00:00Z"],
  ])("rejects the %s %j", (field, value) => {
    expect(listInvalidFields({ [field]: value })).toEqual([field]);
  });

  it("accepts the id of every phrase, word and situation in the built pack", () => {
    const { phrases, words, situations } = readCurrentPack("build/content");
    const ids = [...phrases, ...words, ...situations].map(({ id }) => id);

    expect(ids.filter((targetId) => listInvalidFields({ targetId }).length > 0)).toEqual([]);
  });
});

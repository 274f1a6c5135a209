import { SETTINGS_FORMAT } from "./settings";

const { schema, defaultValue } = SETTINGS_FORMAT;

describe("settings", () => {
  it("default to normal speed first, a slowRate of 0.7 and visible transliteration", () => {
    expect(defaultValue).toMatchObject({ firstSpeed: "normal", slowRate: 0.7, showTranslit: true });
  });

  it.each([0.5, 0.9])("accept the slowRate %d", (slowRate) => {
    expect(schema.parse({ slowRate }).slowRate).toBe(slowRate);
  });

  it.each([0, 0.4, 1, "0.5", null])("replace the slowRate %j with the default", (slowRate) => {
    expect(schema.parse({ slowRate }).slowRate).toBe(0.7);
  });

  it("keep a valid field when others are invalid or missing", () => {
    expect(schema.parse({ showTranslit: false, firstSpeed: "fast", installId: 1 })).toEqual({
      ...defaultValue,
      showTranslit: false,
    });
  });
});

const resolveWithPreset = require("@react-native/jest-preset/jest/resolver");

/**
 * Prefers a package's `react-native` entry to its `main`, as Metro does. The worklets plugin compiles that source
 * differently from the CommonJS build.
 */
module.exports = (request, options) =>
  resolveWithPreset(request, {
    ...options,
    packageFilter: (manifest) =>
      typeof manifest["react-native"] === "string" ? { ...manifest, main: manifest["react-native"] } : manifest,
  });

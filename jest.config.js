const DATABASE_TEST_PATTERN = "\\.database\\.test\\.ts$";

/** Packages that ship only ES modules, which Jest cannot load untransformed. */
const ES_MODULE_PACKAGES = ["p-map", "@iconify", "mpg123-decoder", "@wasm-audio-decoders", "simple-yenc"];

const commonOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/build/(?!pack)", "<rootDir>/(dev/)?dist"],
};

const nodeOptions = {
  ...commonOptions,
  transform: { "\\.m?[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeOptions,
      displayName: "node",
      testRegex: "\\.test\\.ts$",
      testPathIgnorePatterns: ["/node_modules/", DATABASE_TEST_PATTERN],
    },
    { ...nodeOptions, displayName: "database", testRegex: DATABASE_TEST_PATTERN },
  ],
};

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };
const modulePathIgnorePatterns = ["<rootDir>/build/(?!pack|licenses)", "<rootDir>/dist"];

/** Packages that ship only ES modules, which Jest cannot load untransformed. */
const ES_MODULE_PACKAGES = ["p-map", "@iconify"];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      transform: { "\\.m?[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
  ],
};

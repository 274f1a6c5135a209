const DATABASE_TEST_PATTERN = "\\.database\\.test\\.ts$";

/** Packages that ship only ES modules, which Jest cannot load untransformed. */
const ES_MODULE_PACKAGES = ["p-map", "@iconify", "mpg123-decoder", "@wasm-audio-decoders", "simple-yenc"];

/** Name prefixes of the packages that leave their transformation to Metro. */
const METRO_PACKAGE_PREFIXES = [
  "@?react-native",
  "@?expo",
  "@gorhom",
  "@rn-primitives",
  "@shopify",
  "react-freeze",
  "standard-navigation",
];

const commonOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/build/(?!pack)", "<rootDir>/(dev/)?dist"],
};

const nodeOptions = {
  ...commonOptions,
  transform: { "\\.m?[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
};

/** Runs *.test.tsx as `platform`. A file named *.android.test.tsx or *.ios.test.tsx runs only as that platform. */
function createPhoneProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx", "!**/*.{android,ios}.test.tsx", `**/*.${platform}.test.tsx`],
    transformIgnorePatterns: [`/node_modules/(?!${METRO_PACKAGE_PREFIXES.join("|")})`],
    resolver: "<rootDir>/test/phone/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/phone/setup.ts"],
  };
}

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
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};

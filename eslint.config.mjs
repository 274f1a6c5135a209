import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import importSort from "eslint-plugin-simple-import-sort";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];
const APP_FILES = ["index.tsx", "app/**", "lib/**"];

export default defineConfig(
  globalIgnores(["build", "**/dist", "test-results", "**/.expo", "**/android", "**/ios", "assets/pictures/index.ts"]),
  js.configs.recommended,
  {
    plugins: { "import-x": importX, "simple-import-sort": importSort },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      curly: "error",
      eqeqeq: "error",
      "simple-import-sort/imports": "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["**/*.{js,cjs}"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/strict-boolean-expressions": ["error", { allowNullableBoolean: true }],
      "import-x/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["index.tsx", "app", "lib", "scripts", "server"], from: ["dev"] },
            { target: ["index.tsx", "app", "lib", "server"], from: ["scripts", "test", "e2e"] },
            { target: "lib", from: ["app", "server"] },
            { target: "lib/!(components|contexts|hooks)/**", from: "lib/{components,contexts,hooks}/**" },
          ],
        },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      "no-restricted-globals": ["error", "window", "document", "Buffer", "Worker", "WebAssembly"],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes does not implement it." },
        { property: "toUpperCase", message: "It converts Georgian to Mtavruli." },
      ],
    },
  },
  { files: TEST_FILES, extends: [typescript.configs.disableTypeChecked] },
  // Playwright reads the dependencies of a fixture from its destructured parameter, even an empty one.
  { files: ["e2e/**"], rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] } },
);

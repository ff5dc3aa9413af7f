const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const { readdirSync } = require("node:fs");

const SCREEN_AREA_ZONES = readdirSync(`${__dirname}/client/screens`).map((area) => ({
  target: `client/screens/${area}`,
  from: "client/screens",
  except: [area],
  message: "Move what two areas share to components/, hooks/ or lib/.",
}));

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "**/*.generated.ts", "server/"] },
  // Expo's TypeScript settings leave out ES module scripts.
  expoConfig.map((config) =>
    config.files?.includes("**/*.ts")
      ? { ...config, files: [...config.files, "**/*.mts"] }
      : config,
  ),
  {
    files: ["**/*.{ts,tsx,mts}"],
    rules: {
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
      // tsc checks this, without parsing every imported package again.
      "import/namespace": "off",
    },
  },
  {
    files: ["client/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { regex: "(^|/)(dev|tackboard-dev)(/|$)", message: "client/ must not import dev/." },
          ],
        },
      ],
      "import/no-restricted-paths": ["error", { zones: SCREEN_AREA_ZONES }],
      "no-restricted-globals": ["error", "__DEV__"],
    },
  },
  {
    files: ["**/*.test.{ts,tsx,mts}", "client/testing/**", "e2e/**"],
    rules: { "@typescript-eslint/explicit-function-return-type": "off" },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);

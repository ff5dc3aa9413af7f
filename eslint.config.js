const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const { readdirSync } = require("node:fs");

// Bottom to top. A directory imports only those before it, type imports included.
const LAYERS = [
  "types",
  "constants",
  "lib",
  "stores",
  "services",
  "contexts",
  "hooks",
  "components",
  "screens",
  "navigation",
];
const LIB_SUBJECTS = [
  "core",
  "permissions.ts",
  "barns",
  "profiles",
  "availability",
  "events",
  "booking-rules",
  "memberships",
  "bookings",
  "group-classes",
  "horses",
  "credits",
  "notifications",
  "sync",
];

function listLayerZones(parentDirectory, layers) {
  return layers.map((layer, index) => ({
    target: `${parentDirectory}/${layer}`,
    from: parentDirectory,
    except: [...layers.slice(0, index + 1), "testing"],
    message: `${layer} may import only what precedes it in: ${layers.join(", ")}.`,
  }));
}

const SCREEN_AREA_ZONES = readdirSync(`${__dirname}/client/screens`).map((area) => ({
  target: `client/screens/${area}`,
  from: "client/screens",
  except: [area],
  message: "Move what two areas share to components/, hooks/ or lib/.",
}));

const STORAGE_MESSAGE = "Reach storage through a hook or a ProfileSession method.";
const STORAGE_ZONE = {
  target: ["client/components", "client/screens", "client/navigation"],
  from: ["client/services/database", "client/services/sync/replica.ts"],
  message: STORAGE_MESSAGE,
};
const MODAL_IMPORT = {
  name: "react-native",
  importNames: ["Modal"],
  message: "Use Overlay: on iOS, a Modal can outlive its component and block every touch.",
};
const DEV_IMPORTS = {
  regex: "(^|/)(dev|tackboard-dev)(/|$)",
  message: "client/ must not import dev/.",
};
const BARREL_IMPORTS = {
  regex: "^(date-fns|es-toolkit(/\\w+)?)$",
  message:
    "Metro bundles a whole barrel file. Import the function's own, as in es-toolkit/math/sum.",
};
const IMPORT_PATTERNS = [DEV_IMPORTS, BARREL_IMPORTS];
const PLATFORM_IMPORTS = {
  regex: "^(@?react|@?expo|axios|zustand|@/constants/(configuration|theme))",
  allowTypeImports: true,
  message: "lib/ is pure: take the value as a parameter.",
};

// Node and Chromium have these built-ins, so no test fails on one.
const HERMES_MESSAGE = "Hermes lacks this built-in.";
const HERMES_PROPERTIES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Iterator" },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const ITERATOR_HELPERS = {
  selector:
    "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]" +
    "[object.callee.object.name!='Object'][property.name!='next']",
  message: "Hermes lacks iterator helpers. Spread the iterator into an array first.",
};

const ROLE_COMPARISONS = {
  selector:
    "BinaryExpression[right.value=/^(barn|trainer|client)$/]" +
    ":matches([left.name=/role$/i], [left.property.name=/role$/i])",
  message: "Use or add a named permission in lib/permissions.ts.",
};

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
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...listLayerZones("client", LAYERS),
            ...listLayerZones("client/lib", LIB_SUBJECTS),
            ...SCREEN_AREA_ZONES,
            STORAGE_ZONE,
          ],
        },
      ],
      "no-restricted-globals": ["error", "__DEV__"],
      "no-restricted-imports": ["error", { paths: [MODAL_IMPORT], patterns: IMPORT_PATTERNS }],
      "no-restricted-properties": ["error", ...HERMES_PROPERTIES],
      "no-restricted-syntax": ["error", ITERATOR_HELPERS],
    },
  },
  {
    files: ["client/**"],
    ignores: ["client/lib/permissions.ts", "client/testing/**", "**/*.test.*"],
    rules: { "no-restricted-syntax": ["error", ITERATOR_HELPERS, ROLE_COMPARISONS] },
  },
  {
    files: ["client/components/layout/Overlay*.tsx"],
    rules: { "no-restricted-imports": ["error", { patterns: IMPORT_PATTERNS }] },
  },
  {
    files: ["client/lib/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [...IMPORT_PATTERNS, PLATFORM_IMPORTS] }],
    },
  },
  {
    files: ["client/{components,screens,navigation}/**"],
    ignores: ["**/*.test.*"],
    rules: {
      "no-restricted-syntax": [
        "error",
        ITERATOR_HELPERS,
        ROLE_COMPARISONS,
        { selector: "Identifier[name=/^(replica|database)$/]", message: STORAGE_MESSAGE },
      ],
    },
  },
  {
    files: ["**/*.test.{ts,tsx,mts}", "client/testing/**", "e2e/**"],
    rules: { "@typescript-eslint/explicit-function-return-type": "off" },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);

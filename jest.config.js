// These packages publish source that Node cannot run untransformed.
const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@shopify",
  "@bugsnag",
  "standard-navigation",
];

function buildProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/client"],
    testMatch,
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/client/$1" },
    setupFilesAfterEnv: ["<rootDir>/client/testing/setup.ts"],
    transform: {
      // The preset's own options, plus the React Compiler that Metro applies to the app.
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  // Tests that render or use the phone's features run for both platforms.
  projects: [
    buildProject("ios", ["**/*.test.{ts,tsx}"]),
    buildProject("android", ["**/*.test.tsx", "**/services/{device/*,lifecycle}.test.ts"]),
  ],
  testTimeout: 60_000,
  // Each screen test loads the whole app, and a worker's heap grows with every file.
  workerIdleMemoryLimit: "2GB",
};

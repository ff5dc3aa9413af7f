import { ESLint } from "eslint";
import assert from "node:assert/strict";
import { test } from "node:test";

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId.includes("no-restricted-") });

for (const [filePath, specifier, expectedErrorCount] of [
  ["client/index.ts", "../dev/app/dev-store", 1],
  ["client/index.ts", "@/../dev/app/dev-store", 1],
  ["client/index.ts", "tackboard-dev", 1],
  ["client/index.ts", "@/services/device/network", 0],
  ["client/screens/home/routes.tsx", "@/screens/horses/routes", 1],
  ["client/screens/home/routes.tsx", "@/screens/home/HomeScreen", 0],
] as const) {
  test(`an import of ${specifier} in ${filePath} has error count ${expectedErrorCount}`, async () => {
    const [result] = await eslint.lintText(`import "${specifier}";`, { filePath });

    assert.equal(result?.errorCount, expectedErrorCount);
  });
}

import { ESLint } from "eslint";
import assert from "node:assert/strict";
import { test } from "node:test";

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId === "no-restricted-imports" });

for (const [specifier, expectedErrorCount] of [
  ["../dev/app/dev-store", 1],
  ["@/../dev/app/dev-store", 1],
  ["tackboard-dev", 1],
  ["@/services/device/network", 0],
]) {
  test(`an import of ${specifier} in client/ has error count ${expectedErrorCount}`, async () => {
    const [result] = await eslint.lintText(`import "${specifier}";`, {
      filePath: "client/index.ts",
    });

    assert.equal(result?.errorCount, expectedErrorCount);
  });
}

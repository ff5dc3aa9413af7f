import { ESLint } from "eslint";
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { preProcessFile } from "typescript";

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId.includes("no-restricted-") });

// Each case is a directory of client/ and the source of a file in it.
const REJECTED_CASES = [
  [".", 'import "../dev/app/dev-store"'],
  [".", 'import "@/../dev/app/dev-store"'],
  [".", 'import "tackboard-dev"'],
  ["lib/core", 'import "tackboard-dev"'],
  ["types", 'import type { Tone } from "@/constants/theme"'],
  ["constants", 'import "@/lib/core/dates"'],
  ["lib/sync", 'import type { ProfileState } from "@/stores/profile-store"'],
  ["stores", 'import "../services/runtime"'],
  ["services", 'import "@/contexts/RuntimeContext"'],
  ["contexts", 'import "@/hooks/useRuntime"'],
  ["hooks", 'import "@/components/base/Box"'],
  ["components", 'export * from "@/screens/home/HomeScreen"'],
  ["screens/home", 'import "@/navigation/AppStack"'],
  ["navigation", 'import "@/App"'],
  ["lib/core", 'import "@/lib/bookings/agenda"'],
  ["lib/core", 'import { getLocales } from "expo-localization"'],
  ["lib/core", 'import { Platform } from "react-native"'],
  ["lib/core", 'import { APP_VERSION } from "@/constants/configuration"'],
  ["components", 'import { Modal } from "react-native"'],
  ["components", 'import { omit } from "es-toolkit"'],
  ["lib/core", 'import { sum } from "es-toolkit/math"'],
  ["lib/core", 'import { parseISO } from "date-fns"'],
  ["screens/horses", 'import "@/screens/home/HomeScreen"'],
  ["screens/home", 'import "@/services/database/records"'],
  ["screens/home", "session.replica.eraseData()"],
  ["components", "const { database } = useRuntime()"],
  ["lib/bookings", 'viewer.role === "barn"'],
  ["screens/home", 'role !== "client"'],
  ["lib/core", "names.toSorted()"],
  ["lib/core", "Object.groupBy(items, getKey)"],
  ["lib/core", "Map.groupBy(items, getKey)"],
  ["lib/core", "new Intl.ListFormat()"],
  ["lib/core", "new Intl.PluralRules()"],
  ["lib/core", "new Intl.RelativeTimeFormat()"],
  ["lib/core", "Iterator.from(names)"],
  ["lib/core", "namesById.values().map(trim)"],
  ["screens/home", "text.matchAll(pattern).toArray()"],
] as const;

const ACCEPTED_CASES = [
  [".", 'import "@/services/device/network"'],
  ["lib/bookings", 'import "@/lib/core/dates"'],
  ["lib/core", 'import type { Tone } from "@/constants/theme"'],
  ["lib/core", 'import { sum } from "es-toolkit/math/sum"'],
  ["hooks", "const { database } = useRuntime()"],
  ["screens/home", 'import "@/screens/home/HomeScreen"'],
  ["lib/core", "[...namesById.values()].map(trim)"],
  ["lib/core", "namesById.values().next()"],
  ["lib/core", "Object.values(namesById).map(trim)"],
] as const;

async function countRuleErrors(directory: string, source: string) {
  const [result] = await eslint.lintText(source, { filePath: `client/${directory}/example.ts` });
  assert.equal(result?.fatalErrorCount, 0);
  return result.errorCount;
}

for (const [directory, source] of REJECTED_CASES) {
  test(`rejects ${source} in client/${directory}`, async () => {
    assert.notEqual(await countRuleErrors(directory, source), 0);
  });
}

for (const [directory, source] of ACCEPTED_CASES) {
  test(`accepts ${source} in client/${directory}`, async () => {
    assert.equal(await countRuleErrors(directory, source), 0);
  });
}

// The cycle checks of ESLint and knip ignore type imports.
test("client/ has no import cycle", () => {
  const importsByModule = new Map<string, string[]>();
  for (const path of readdirSync("client", { recursive: true, encoding: "utf8" })) {
    if (!/\.tsx?$/.test(path)) continue;
    const { importedFiles } = preProcessFile(readFileSync(`client/${path}`, "utf8"));
    const specifiers = importedFiles.map(({ fileName }) => fileName);
    importsByModule.set(`@/${path.replace(/\.tsx?$/, "")}`, specifiers);
  }

  const acyclicModules = new Set<string>();
  function assertAcyclic(specifier: string, importers: string[]) {
    if (acyclicModules.has(specifier)) return;
    const chain = [...importers, specifier];
    assert.ok(!importers.includes(specifier), `import cycle: ${chain.join(" -> ")}`);
    for (const imported of importsByModule.get(specifier) ?? []) assertAcyclic(imported, chain);
    acyclicModules.add(specifier);
  }

  assertAcyclic("@/index", []);
});

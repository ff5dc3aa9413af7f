// Exports the iOS and Android bundles, and fails if one holds development or test code.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const PLATFORMS = ["ios", "android"];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|benchmarks|client\/testing)\//;

execFileSync(
  "expo",
  [
    "export",
    "--source-maps",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
  ],
  { stdio: "inherit" },
);

for (const platform of PLATFORMS) {
  const bundleDirectory = join("dist/_expo/static/js", platform);
  const sources: string[] = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), "utf8")).sources,
    );
  if (!sources.includes("/client/index.ts")) {
    throw new Error(`the ${platform} source map does not list /client/index.ts`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle includes ${forbiddenSources.join(", ")}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}

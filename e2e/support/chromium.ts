import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const MACOS_PATHS = [
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

/** Exits with one line if there is no browser. */
export function getChromiumPath() {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories: string[] = process.env.PATH?.split(delimiter) ?? [];
  const commandPaths = COMMAND_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const candidatePaths = configuredPath ? [configuredPath] : [...commandPaths, ...MACOS_PATHS];
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    console.error("Cannot find Chromium; install it or set CHROMIUM_PATH to its executable.");
    process.exit(1);
  }
  return executablePath;
}

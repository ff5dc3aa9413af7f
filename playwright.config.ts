import { defineConfig } from "@playwright/test";

import { getChromiumPath } from "./e2e/support/chromium";
import { API_PORT, IN_MEMORY_API_PORT, PREVIEW_PORT } from "./e2e/support/ports";

const PYTHON_PATH = "server/.venv/bin/python";
// Each API's mail sink listens on the port after its own.
const API_SERVERS = [
  { storage: "temporary", port: API_PORT },
  { storage: "in-memory", port: IN_MEMORY_API_PORT },
];

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "gallery", testDir: "e2e/gallery", timeout: 300_000 },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: getChromiumPath() },
  },
  webServer: [
    ...API_SERVERS.map(({ storage, port }) => ({
      command: `${PYTHON_PATH} -m dev.server --storage=${storage} --host=127.0.0.1 --port=${port}`,
      env: { SMTP_PORT: String(port + 1) },
      url: `http://127.0.0.1:${port}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: "SIGTERM", timeout: 20_000 } as const,
    })),
    {
      command: `${PYTHON_PATH} -m http.server ${PREVIEW_PORT} --bind=127.0.0.1 --directory=dev/dist`,
      port: PREVIEW_PORT,
      stderr: "ignore",
    },
  ],
});

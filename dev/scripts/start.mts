// Starts the development server and Expo together. Arguments go to the server.
import { createConcurrently, KillOthers, Logger } from "concurrently";
import { existsSync } from "node:fs";

const PYTHON_PATH = "server/.venv/bin/python";

if (!existsSync(PYTHON_PATH)) {
  console.error("server/.venv is missing; install the server's packages as the README says.");
  process.exit(1);
}

// Raw output leaves Expo the terminal, which it needs for its QR code and keyboard commands.
const logger = new Logger({ raw: true });
const { commands, result } = createConcurrently(
  [[PYTHON_PATH, "-m dev.server", ...process.argv.slice(2)].join(" "), "expo start dev"],
  {
    raw: true,
    controllers: [
      new KillOthers({ logger, conditions: ["failure", "success"], killSignal: "SIGTERM" }),
    ],
  },
);
// Ctrl-C already reaches both commands, and uvicorn treats a second SIGINT as a forced exit.
for (const signal of ["SIGINT", "SIGTERM"]) {
  process.on(signal, () => commands.forEach((command) => command.kill("SIGTERM")));
}
await result.catch(() => process.exit(1));

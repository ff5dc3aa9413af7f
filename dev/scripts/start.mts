// Starts the development server and Expo together. Arguments go to the server.
import concurrently from "concurrently";
import { existsSync } from "node:fs";

const PYTHON_PATH = "server/.venv/bin/python";

if (!existsSync(PYTHON_PATH)) {
  console.error("server/.venv is missing; install the server's packages as the README says.");
  process.exit(1);
}

// Raw output leaves Expo the terminal, which it needs for its QR code and keyboard commands.
const { result } = concurrently(
  [[PYTHON_PATH, "-m dev.server", ...process.argv.slice(2)].join(" "), "expo start dev"],
  {
    raw: true,
    killOthersOn: ["failure", "success"],
  },
);
await result.catch(() => process.exit(1));

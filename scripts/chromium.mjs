import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

// Without these flags Chromium makes network requests of its own.
const LAUNCH_FLAGS = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--disable-quic",
  "--no-first-run",
];

function findChromiumOnPath() {
  const directories = process.env.PATH.split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidatePath) => existsSync(candidatePath));
}

/** Returns Playwright launch options for the Chromium installed on the system. */
export function getChromiumLaunchOptions(extraFlags = []) {
  const executablePath = process.env.CHROMIUM_PATH || findChromiumOnPath();
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. ` +
        "Install Chromium or set CHROMIUM_PATH to its executable.",
    );
  }
  return { executablePath, args: [...LAUNCH_FLAGS, ...extraFlags] };
}

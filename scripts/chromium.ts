import type { LaunchOptions } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

const onPath = (process.env.PATH ?? "")
  .split(path.delimiter)
  .flatMap((folder) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) =>
      path.join(folder, name),
    ),
  )
  .find((file) => existsSync(file));

/** CHROMIUM, else a Chromium on the PATH, else Playwright's own. */
const CHROMIUM_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath,
  args: ["--disable-quic"],
};

export { CHROMIUM_OPTIONS };

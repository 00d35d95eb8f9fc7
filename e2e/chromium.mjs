import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { env } from "node:process";

/** CHROMIUM_PATH, or one on the PATH. Undefined leaves Playwright its own. */
export function chromiumPath() {
  return (
    env.CHROMIUM_PATH ??
    env.PATH.split(delimiter)
      .map((folder) => join(folder, "chromium"))
      .find((path) => existsSync(path))
  );
}

import { createServer } from "vite";

import { expect, runStarter, shown, test } from "./support";

// The dev server builds the libraries in its own way, so it can fail alone.
test("the README's `web` command serves an app that runs a routine", async ({
  page,
}) => {
  test.slow();
  const server = await createServer({ logLevel: "silent" });
  try {
    await server.listen();
    await page.goto(server.resolvedUrls.local[0]);
    await runStarter(page, "tabata");
    await expect(shown(page, "run-step")).toHaveText("Prep");
  } finally {
    await server.close();
  }
});

import { expect, test } from "@playwright/test";

import { ACCEPTANCE } from "../tests/support/acceptance.mjs";
import { serve } from "./support/browser.mjs";
import { drive } from "./support/driver.mjs";

for (const [name, check] of Object.entries(ACCEPTANCE)) {
  test(name, async ({ page }) => {
    const server = await serve("dist");
    const faults = [];
    page.on("request", (request) => {
      const url = request.url();
      if (!url.startsWith(server.url) && !url.startsWith("data:")) faults.push(url);
    });
    page.on("console", (message) => message.type() === "error" && faults.push(message.text()));
    page.on("pageerror", (error) => faults.push(error.message));

    const app = drive(page, server.url);
    await check({
      ...app,
      pickDay: app.type,
      relaunch: () => page.reload(),
      sees: (id, text) => expect(app.find(id)).toContainText(text),
    });
    server.close();
    expect(faults).toEqual([]);
  });
}

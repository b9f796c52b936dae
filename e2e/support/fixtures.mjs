import { test as base, expect } from "@playwright/test";

import { serve } from "./browser.mjs";
import { drive } from "./driver.mjs";

/** Every test gets `app`, and fails on any outside request or console error. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const server = await serve("dist");
    const faults = [];
    page.on("request", (request) => {
      const url = request.url();
      if (!url.startsWith(server.url) && !url.startsWith("data:")) faults.push(url);
    });
    page.on("console", (message) => message.type() === "error" && faults.push(message.text()));
    page.on("pageerror", (error) => faults.push(error.message));

    const app = drive(page, server.url);
    await provide({
      ...app,
      pickDay: app.type,
      relaunch: () => page.reload(),
      sees: (id, text) => expect(app.find(id)).toContainText(text),
    });
    server.close();
    expect(faults).toEqual([]);
  },
});

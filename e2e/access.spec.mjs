import { expect } from "@playwright/test";

import { test } from "./support/fixtures.mjs";
import { LIVED_IN_HOME } from "../tests/support/homes.mjs";
import { scenesOf } from "../tests/support/scenes.mjs";

for (const [scene, show] of scenesOf(LIVED_IN_HOME)) {
  test(`axe finds nothing on ${scene}`, async ({ app, page }) => {
    await show(app);
    await page.addScriptTag({ path: "node_modules/axe-core/axe.min.js" });
    const { violations } = await page.evaluate(() => window.axe.run());
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(found).toEqual([]);
  });
}

import { expect } from "@playwright/test";

import { test } from "./support/fixtures.mjs";
import { LIVED_IN_HOME } from "./support/homes.mjs";
import { scenesOf } from "./support/scenes.mjs";

// A day of the week strip shows "Mon 8" and is spoken in full, as "Monday, March 8: …".
const KNOWN = /^label-content-name-mismatch: <button [^>]*aria-label="\w+day, /;

for (const [scene, show] of scenesOf(LIVED_IN_HOME)) {
  test(`axe finds nothing on ${scene}`, async ({ app, page }) => {
    await show(app);
    await page.addScriptTag({ path: "node_modules/axe-core/axe.min.js" });
    const { violations } = await page.evaluate(() => window.axe.run());
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(found.filter((violation) => !KNOWN.test(violation))).toEqual([]);
  });
}

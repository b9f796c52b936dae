import { describe, expect, test } from "@jest/globals";

import { EXTREME_HOME, LIVED_IN_HOME } from "../support/homes.mjs";
import { findLayoutFaults } from "../support/layout/layoutFaults";
import { setWindow, SMALL_PHONE_LARGE_TEXT, USUAL_PHONE } from "../support/layout/windows";
import { app } from "../support/phoneDriver";
import { scenesOf } from "../support/scenes.mjs";

describe.each([
  ["390 × 844", USUAL_PHONE, LIVED_IN_HOME],
  ["320 × 568 with doubled text and the longest values", SMALL_PHONE_LARGE_TEXT, EXTREME_HOME],
])("%s", (_, phone, home) => {
  test.each(scenesOf(home))("%s fits, and is laid out as in a browser", async (_, show) => {
    setWindow(phone);
    await show(app);
    expect(await findLayoutFaults()).toEqual([]);
  });
});

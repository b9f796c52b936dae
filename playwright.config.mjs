import { launchOptions, PHONE } from "./e2e/support/browser.mjs";

export default {
  testDir: "e2e",
  fullyParallel: true,
  workers: "75%",
  reporter: "list",
  use: { launchOptions, viewport: PHONE, locale: "en-US" },
};

const { TestEnvironment } = require("jest-environment-node");

const machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
const setTimeZone = (zone) => (process.env.TZ = zone);

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, which dates do not follow. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(machineZone);
    await super.teardown();
  }
};

const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds the global `setTimeZone(name)`. Node changes zone on an assignment to the real
 * `process.env.TZ`, and a test's sandbox has only a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.initialTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};

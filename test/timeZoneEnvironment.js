const { TestEnvironment } = require('jest-environment-node');

/**
 * Adds the global `setTimeZone(timeZone)`, whose effect lasts until the end of the test.
 * A test's own `process.env` is a copy, so assigning `TZ` there has no effect.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name !== 'test_done') return;
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
  }
};

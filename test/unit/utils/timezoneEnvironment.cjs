const { TestEnvironment } = require('jest-environment-node');

function setTimezone(timezone) {
  if (timezone) process.env.TZ = timezone;
  else delete process.env.TZ;
}

/**
 * Runs each test on a phone in Berlin, and adds the global `setPhoneTimezone(timezone)`. A test
 * cannot set `process.env.TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimezoneEnvironment extends TestEnvironment {
  machineTimezone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setPhoneTimezone = setTimezone;
  }

  handleTestEvent({ name }) {
    if (name === 'test_start') setTimezone('Europe/Berlin');
  }

  async teardown() {
    setTimezone(this.machineTimezone);
    await super.teardown();
  }
};

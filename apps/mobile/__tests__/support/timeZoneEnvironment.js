const { TestEnvironment } = require("jest-environment-node");

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Exposes setTimeZone(), because a test only sees a copy of process.env. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
    setTimeZone("UTC");
  }

  handleTestEvent(event) {
    if (event.name === "test_done") setTimeZone("UTC");
  }
};

import { runInThisContext } from "vm";

/** Each zone's offset on 2027-01-15, in minutes east of UTC. */
export const ZONES = {
  "Asia/Ho_Chi_Minh": 420,
  "America/Los_Angeles": -480,
  "America/Santiago": -180,
  "Australia/Lord_Howe": 660,
  "Pacific/Kiritimati": 840,
};

/** Runs the tests of the enclosing `describe` in a time zone. */
export function runInZone(zone) {
  // Jest gives tests a copy of `process`. Only the real one resets the clock.
  const { env } = runInThisContext("process");
  const before = env.TZ;
  beforeAll(() => {
    env.TZ = zone;
    expect(-new Date(2027, 0, 15).getTimezoneOffset()).toBe(ZONES[zone]);
  });
  afterAll(() => {
    if (before === undefined) {
      delete env.TZ;
    } else {
      env.TZ = before;
    }
  });
}

const DAY_MS = 86_400_000;
// Hermes keeps 32 spans, and joins instants that are 19 days apart or less.
const PROBES = 48;
const PROBE_GAP_MS = 30 * DAY_MS;
// Far from the dates in use, and ending before 2038, where Hermes stops asking.
const FIRST_PROBE = Date.UTC(2034, 0, 1);

/**
 * Makes Date's local fields follow a change of time zone. Hermes caches the
 * offset (lib/VM/JSLib/DateCache.cpp), and React Native never resets it. It
 * asks the system only about an instant that it has not cached, and starts
 * afresh if the answer shows another zone. So ask about more than it can hold.
 */
export function refreshTimeZone(): void {
  for (let probe = 0; probe < PROBES; probe++) {
    new Date(FIRST_PROBE + probe * PROBE_GAP_MS).getTimezoneOffset();
  }
}

import { atom } from "jotai/vanilla";

import {
  applyWatchControl,
  checkpointWatch,
  elapsedMs,
  lapsOf,
  type WatchControl,
} from "../core/laps";
import { LIMITS } from "../models/limits";
import { readClockAtom } from "./clock";
import { refuseAtom } from "./feedback";
import { records } from "./records";
import { vibrateAtom } from "./senses";
import { persistAtom } from "./writing";

export const watchStatusAtom = atom((get) => get(records.stopwatch).status);
const splitsAtom = atom((get) => get(records.stopwatch).laps);
export const lapsAtom = atom((get) => lapsOf(get(splitsAtom)));
export const hasLapsAtom = atom((get) => get(splitsAtom).length > 0);

export const checkpointWatchAtom = atom(null, (get, set) => {
  const now = set(readClockAtom);
  const watch = get(records.stopwatch);
  if (watch.status === "running") {
    set(records.stopwatch, checkpointWatch(watch, now));
    set(persistAtom, "stopwatch");
  }
});

/** The elapsed time now. It changes no state, unless the clock was set back. */
export const readWatchAtom = atom(null, (get, set) => {
  const now = set(readClockAtom);
  if (now < (get(records.stopwatch).startedAt ?? now)) {
    set(checkpointWatchAtom);
  }
  return elapsedMs(get(records.stopwatch), now);
});

export const controlWatchAtom = atom(
  null,
  (get, set, control: WatchControl) => {
    const now = set(readClockAtom);
    const before = get(records.stopwatch);
    if (control === "lap" && before.laps.length >= LIMITS.laps) {
      set(refuseAtom, "laps");
      return;
    }
    const watch = applyWatchControl(before, control, now);
    if (watch !== before) {
      set(records.stopwatch, watch);
      set(persistAtom, "stopwatch");
      set(vibrateAtom, "tap");
    }
  },
);

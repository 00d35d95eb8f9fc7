import { IDLE_WATCH, type Watch } from "../models/watch";
import { hundredthsOf } from "./duration";

export type WatchControl = "start" | "stop" | "lap" | "reset";

/** Times are in hundredths: laps are compared as they are shown. */
export interface Lap {
  number: number;
  time: number;
  split: number;
  fastest: boolean;
  slowest: boolean;
}

export function elapsedMs(watch: Watch, now: number): number {
  return watch.accumulatedMs + Math.max(0, now - (watch.startedAt ?? now));
}

/** The same stopwatch, measured from now: no clock change can undo its time. */
export function checkpointWatch(watch: Watch, now: number): Watch {
  return watch.status === "running"
    ? { ...watch, accumulatedMs: elapsedMs(watch, now), startedAt: now }
    : watch;
}

/** The same object, if the control has no effect. */
export function applyWatchControl(
  watch: Watch,
  control: WatchControl,
  now: number,
): Watch {
  const going = watch.status === "running";
  const current = checkpointWatch(watch, now);
  switch (control) {
    case "start":
      return going ? watch : { ...watch, status: "running", startedAt: now };
    case "stop":
      return going
        ? { ...current, status: "stopped", startedAt: undefined }
        : watch;
    case "lap":
      return going
        ? { ...current, laps: [...watch.laps, current.accumulatedMs] }
        : watch;
    case "reset":
      return IDLE_WATCH;
  }
}

/** Newest first. From two laps on, every lap that ties for a mark has it. */
export function lapsOf(splitsMs: number[]): Lap[] {
  const times = splitsMs.map((split, index) =>
    hundredthsOf(split - (splitsMs[index - 1] ?? 0)),
  );
  const least = times.reduce((a, b) => Math.min(a, b), Infinity);
  const most = times.reduce((a, b) => Math.max(a, b), -Infinity);
  const compared = times.length > 1;
  return times
    .map((time, index) => ({
      number: index + 1,
      time,
      split: hundredthsOf(splitsMs[index]),
      fastest: compared && time === least,
      slowest: compared && time === most,
    }))
    .reverse();
}

import type { SoundName } from "../../models/notice";
import type { Run } from "../../models/run";
import { needsUser, stepOf, stepSeconds } from "./view";

const TICKS = 3;

/** The sound of arriving at this state: the step's own, or time's up. */
export function cueOf(run: Run): Exclude<SoundName, "tick"> {
  return needsUser(run) ? "end" : stepOf(run).type;
}

/** A step no longer than the ticks has none: they would drown its own sound. */
export function ticksAt(run: Run, secondsLeft: number): boolean {
  return secondsLeft > 0 && secondsLeft <= TICKS && stepSeconds(run) > TICKS;
}

/** How long until the shown second changes. At the last, that is the boundary. */
export function msToNextSecond(leftMs: number): number {
  return leftMs <= 0 ? 0 : leftMs % 1000 || 1000;
}

import { LIMITS } from "../../../models/limits";

const MOST_MINUTES = Math.floor(LIMITS.stepSeconds / 60);

export function withinDial(minutes: number): number {
  return Math.max(0, Math.min(MOST_MINUTES, minutes));
}

/** The minute mark, 0 to 59, in a direction from the dial's centre. */
export function markAt(dx: number, dy: number): number {
  return (Math.round((Math.atan2(dx, -dy) / Math.PI) * 30) + 60) % 60;
}

/** Follows a finger to a mark the short way round, winding on past each hour. */
export function windTo(minutes: number, mark: number): number {
  const turn = ((mark - (minutes % 60) + 90) % 60) - 30;
  return withinDial(minutes + turn);
}

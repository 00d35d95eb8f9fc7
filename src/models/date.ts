/** A Gregorian date with no time or zone. Months count from 1. */
export interface CivilDate {
  year: number;
  month: number;
  day: number;
}

export interface LunarDate extends CivilDate {
  leap: boolean;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** "09:05", from minutes after midnight. */
export function timeOfDayText(minutes: number): string {
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

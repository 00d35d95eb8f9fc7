import type { DateFault } from "../../models/almanac";
import type { CivilDate, LunarDate } from "../../models/date";
import { fromDayNumber, monthLength } from "../civil";
import { findMonth } from "./months";
import { isSupported } from "./range";
import { FIRST_LUNAR_YEAR, FIRST_YEAR, LAST_YEAR } from "./table";

function isWithin(value: number, first: number, last: number): boolean {
  return Number.isInteger(value) && value >= first && value <= last;
}

function yearOrMonthFault(
  { year, month }: CivilDate,
  firstYear: number,
): DateFault | undefined {
  if (!isWithin(year, firstYear, LAST_YEAR)) {
    return { cause: "outOfRange" };
  }
  return isWithin(month, 1, 12) ? undefined : { cause: "noSuchMonth" };
}

export function dayFault(day: number, length: number): DateFault | undefined {
  return isWithin(day, 1, length) ? undefined : { cause: "noSuchDay", length };
}

export function solarFault(date: CivilDate): DateFault | undefined {
  return (
    yearOrMonthFault(date, FIRST_YEAR) ??
    dayFault(date.day, monthLength(date.year, date.month))
  );
}

export function lunarFault(date: LunarDate): DateFault | undefined {
  const month = findMonth(date.year, date.month, Boolean(date.leap));
  if (!month) {
    return yearOrMonthFault(date, FIRST_LUNAR_YEAR) ?? { cause: "noLeapMonth" };
  }
  return (
    dayFault(date.day, month.length) ??
    (isSupported(fromDayNumber(month.start + date.day - 1))
      ? undefined
      : { cause: "outOfRange" })
  );
}

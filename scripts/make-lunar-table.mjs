// Computes the Vietnamese lunar calendar and writes src/core/lunar/table.ts.
// With --check it writes nothing, and fails if the file is not what it makes.
import { readFileSync, writeFileSync } from "node:fs";
import process from "node:process";
import { URL } from "node:url";

import { TZDate } from "@date-fns/tz";
import { base, deltat, elp, moonphase, nutation, solar } from "astronomia";
import elpSeries from "astronomia/data/elpMppDeFull";
import earthSeries from "astronomia/data/vsop87Dearth";
import { Planet } from "astronomia/planetposition";

const TABLE = new URL("../src/core/lunar/table.ts", import.meta.url);
const FIRST_YEAR = 1900;
const LAST_YEAR = 2100;
// A fixed offset, since Asia/Ho_Chi_Minh has had others.
const ZONE = "+07:00";

const DAY_MS = 86_400_000;
const EPOCH_JD = 2_440_587.5;
const TURN = 2 * Math.PI;
const YEAR_DAYS = 365.2422;
const LUNATIONS_A_YEAR = 12.3685;
const TOLERANCE_DAYS = 0.01 / 86_400;
// Meeus's short series is good to well under a minute, so the slow full one
// is needed only where that error could change the day.
const NEAR_MIDNIGHT_DAYS = 10 / 1440;
const QUARTERS = [
  moonphase.newMoon,
  moonphase.first,
  moonphase.full,
  moonphase.last,
];

const earth = new Planet(earthSeries);
const moon = new elp.Moon(elpSeries);

/** The day in Vietnam, counted from 1970-01-01, of a Julian ephemeris day. */
function dayOf(jde) {
  const universal = jde - deltat.deltaT(base.JDEToJulianYear(jde)) / 86_400;
  const there = new TZDate((universal - EPOCH_JD) * DAY_MS, ZONE);
  return (
    Date.UTC(there.getFullYear(), there.getMonth(), there.getDate()) / DAY_MS
  );
}

function sunLongitude(jde) {
  return solar.apparentVSOP87(earth, jde).lon;
}

function elongation(jde) {
  const { lon } = moon.position(jde - moon.lightTime(jde));
  return lon + nutation.nutation(jde)[0] - sunLongitude(jde);
}

/** When an angle that turns once a period reaches the target, near a guess. */
function solve(angleAt, target, period, guess) {
  let jde = guess;
  let step;
  do {
    const short = base.pmod(target - angleAt(jde) + Math.PI, TURN) - Math.PI;
    step = (short / TURN) * period;
    jde += step;
  } while (Math.abs(step) > TOLERANCE_DAYS);
  return jde;
}

/** Lunation 0 is the first of 2000. Quarter 0 is its new moon. */
function quarterDay(lunation, quarter) {
  const jde = QUARTERS[quarter](
    2000 + (lunation + quarter / 4) / LUNATIONS_A_YEAR,
  );
  if (dayOf(jde - NEAR_MIDNIGHT_DAYS) === dayOf(jde + NEAR_MIDNIGHT_DAYS)) {
    return dayOf(jde);
  }
  const angle = (quarter / 4) * TURN;
  return dayOf(solve(elongation, angle, moonphase.meanLunarMonth, jde));
}

/** The day the Sun stands so many degrees past a year's winter solstice. */
function termDay(year, degrees) {
  const solstice = Date.UTC(year, 11, 21) / DAY_MS + EPOCH_JD;
  const guess = solstice + (degrees / 360) * YEAR_DAYS;
  const angle = ((270 + degrees) / 360) * TURN;
  return dayOf(solve(sunLongitude, angle, YEAR_DAYS, guess));
}

/** The lunation that holds a year's winter solstice. */
function monthEleven(year) {
  const solstice = termDay(year, 0);
  let lunation = Math.ceil((year + 1 - 2000) * LUNATIONS_A_YEAR);
  while (quarterDay(lunation, 0) > solstice) {
    lunation -= 1;
  }
  return lunation;
}

function twelve(make) {
  return Array.from({ length: 12 }, (_, index) => make(index));
}

/** The months from a year's month 11 up to the next year's. */
function monthsFromSolstice(year) {
  const first = monthEleven(year);
  const count = monthEleven(year + 1) - first;
  const majorTerms = twelve((index) => termDay(year, 30 * index));
  const months = [];
  let leapToPlace = count === 13;
  let number = 10;
  for (let lunation = first; lunation < first + count; lunation += 1) {
    const days = QUARTERS.map((_, quarter) => quarterDay(lunation, quarter));
    const start = days[0];
    const end = quarterDay(lunation + 1, 0);
    const leap =
      leapToPlace && !majorTerms.some((day) => day >= start && day < end);
    if (leap) {
      leapToPlace = false;
    } else {
      number += 1;
    }
    const gaps = days.map((day, quarter) => (days[quarter + 1] ?? end) - day);
    months.push({ year: number > 12 ? year + 1 : year, leap, start, gaps });
  }
  return months;
}

function rows(firstYear, rowOf) {
  return Array.from({ length: LAST_YEAR - firstYear + 1 }, (_, index) => {
    const year = firstYear + index;
    return `  "${rowOf(year)}", // ${year}`;
  }).join("\n");
}

function makeTable() {
  // The first days of the range belong to the lunar year before it.
  const firstLunarYear = FIRST_YEAR - 1;
  const months = [];
  for (let year = firstLunarYear - 1; year <= LAST_YEAR; year += 1) {
    months.push(...monthsFromSolstice(year));
  }
  const monthsOf = (year) => months.filter((month) => month.year === year);
  const moonRow = (year) =>
    monthsOf(year)
      .map(({ leap, gaps }) => (leap ? "+" : "") + gaps.join(""))
      .join(" ");
  const termRow = (year) =>
    twelve((index) =>
      new Date(termDay(year - 1, 15 + 30 * index) * DAY_MS).getUTCDate(),
    ).join("");

  return `// Made by scripts/make-lunar-table.mjs. Do not edit: run \`pnpm make:lunar\`.

export const FIRST_YEAR = ${FIRST_YEAR};
export const LAST_YEAR = ${LAST_YEAR};
export const FIRST_LUNAR_YEAR = ${firstLunarYear};

/** Tết of the first lunar year, in days from 1970-01-01. */
export const FIRST_NEW_MOON = ${monthsOf(firstLunarYear)[0].start};

/**
 * A row for each lunar year and a word for each month, with "+" before a leap
 * month. The digits are the days from the new moon to the first quarter, on to
 * the full moon, to the last quarter, and to the next new moon.
 */
export const MOON_ROWS = [
${rows(firstLunarYear, moonRow)}
];

/** A row for each solar year: the day of each month's minor solar term. */
export const TERM_ROWS = [
${rows(FIRST_YEAR, termRow)}
];
`;
}

const table = makeTable();
if (!process.argv.includes("--check")) {
  writeFileSync(TABLE, table);
} else if (readFileSync(TABLE, "utf8") !== table) {
  console.error("The lunar table is out of date. Run `pnpm make:lunar`.");
  process.exitCode = 1;
}

import type { CivilDate } from "../../models/date";
import { illuminationOf, type MoonPhase, phaseOf, toLunar } from "../lunar";
import {
  type Activity,
  adviceFor,
  type MajorActivity,
  starsFor,
} from "./activities";
import {
  animalScoresOf,
  canChiOfDay,
  canChiOfMonth,
  canChiOfYear,
  dayBranchOf,
} from "./canChi";
import { isHoangDao, luckyHoursOf } from "./dayStars";

export interface LunarDay {
  solar: CivilDate;
  lunarDay: number;
  lunarMonth: number;
  lunarYear: number;
  leap: boolean;
  canChiDay: string;
  canChiMonth: string;
  canChiYear: string;
  phase: MoonPhase;
  /** 0 to 1, at noon UTC+7. */
  illumination: number;
  hoangDao: boolean;
  goodActs: Activity[];
  badActs: Activity[];
  /** Six branch indexes, in order. */
  luckyHours: number[];
  /** By branch index: 0 in clash, 1 neutral, 2 in harmony. */
  animalScores: number[];
  fortuneStars: number;
}

export type Verdict = "good" | "neutral" | "avoid";

/** Throws a RangeError for a date that `isSupported` refuses. */
export function describeDay(solar: CivilDate): LunarDay {
  const lunar = toLunar(solar);
  const branch = dayBranchOf(solar);
  const hoangDao = isHoangDao(solar);
  const advice = adviceFor(solar, lunar.day, hoangDao);
  return {
    solar,
    lunarDay: lunar.day,
    lunarMonth: lunar.month,
    lunarYear: lunar.year,
    leap: lunar.leap,
    canChiDay: canChiOfDay(solar),
    canChiMonth: canChiOfMonth(lunar),
    canChiYear: canChiOfYear(lunar.year),
    phase: phaseOf(solar),
    illumination: illuminationOf(solar),
    hoangDao,
    goodActs: advice.good,
    badActs: advice.bad,
    luckyHours: luckyHoursOf(branch),
    animalScores: animalScoresOf(branch),
    fortuneStars: starsFor(advice, hoangDao),
  };
}

export function verdictOn(day: LunarDay, activity: MajorActivity): Verdict {
  if (day.badActs.includes(activity)) {
    return "avoid";
  }
  return day.goodActs.includes(activity) ? "good" : "neutral";
}

export {
  type Activity,
  MAJOR_ACTIVITIES,
  type MajorActivity,
  tabooOf,
  trucOf,
} from "./activities";
export { BRANCHES, canChiOfYear, periodOf } from "./canChi";
export { isHoangDao } from "./dayStars";
export {
  describeDay,
  type LunarDay,
  type Verdict,
  verdictOn,
} from "./describeDay";
export { type Festival, festivalOf, isImportantDay } from "./festivals";
export { findGoodDays, MAX_SEARCH_DAYS, searchProblem } from "./goodDays";

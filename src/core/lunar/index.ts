export { hasLeapTwin, toLunar, toSolar } from "./convert";
export { type DateFault, dayFault, lunarFault, solarFault } from "./faults";
export { findMonth, monthHolding } from "./months";
export { clampToRange, FIRST_DAY, isSupported, LAST_DAY } from "./range";
export {
  illuminationOf,
  isQuarter,
  type MoonPhase,
  phaseOf,
  PHASES,
  termBranchOf,
} from "./sky";

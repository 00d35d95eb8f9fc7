export { hasLeapTwin, toLunar, toSolar } from "./convert";
export { dayFault, lunarFault, solarFault } from "./faults";
export { findMonth, monthHolding } from "./months";
export { clampToRange, FIRST_DAY, isSupported, LAST_DAY } from "./range";
export { illuminationOf, isQuarter, phaseOf, termBranchOf } from "./sky";

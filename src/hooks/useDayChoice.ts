import { useAtomValue } from "jotai";
import { useState } from "react";

import { todayAtom } from "../atoms/clock";
import { daysBetween } from "../core/civil";
import { clampToRange } from "../core/lunar";
import type { CivilDate } from "../models/date";

/** The day that a page shows. Until another is chosen, it follows midnight. */
export function useDayChoice() {
  const today = clampToRange(useAtomValue(todayAtom));
  const [chosen, setChosen] = useState<CivilDate>();
  return {
    today,
    shown: chosen ?? today,
    show: (date: CivilDate) =>
      setChosen(daysBetween(today, date) === 0 ? undefined : date),
  };
}

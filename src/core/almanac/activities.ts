import {
  type Activity,
  MAJOR_ACTIVITIES,
  type MajorActivity,
} from "../../models/almanac";
import type { CivilDate } from "../../models/date";
import { mod } from "../civil";
import { termBranchOf } from "../lunar";
import { dayBranchOf } from "./canChi";

export interface Advice {
  good: Activity[];
  bad: Activity[];
}

interface Truc extends Advice {
  name: string;
}

/**
 * The twelve Trực, model-labelled from public traditional tables. Each lists
 * an everyday activity on both sides, so that no day's list is empty.
 */
const TRUC: Truc[] = [
  {
    name: "Kiến",
    good: ["wedding", "travel", "study", "visiting"],
    bad: ["construction", "digging"],
  },
  {
    name: "Trừ",
    good: ["construction", "travel", "cleaning", "worship"],
    bad: ["wedding", "lending"],
  },
  { name: "Mãn", good: ["travel", "worship", "saving"], bad: ["disputes"] },
  {
    name: "Bình",
    good: [...MAJOR_ACTIVITIES, "repairs", "visiting"],
    bad: ["digging"],
  },
  {
    name: "Định",
    good: ["wedding", "contracts", "study", "trading"],
    bad: ["travel", "disputes"],
  },
  {
    name: "Chấp",
    good: ["contracts", "repairs", "planting"],
    bad: ["lending"],
  },
  {
    name: "Phá",
    good: ["cleaning"],
    bad: ["wedding", "moving", "travel", "contracts", "opening"],
  },
  {
    name: "Nguy",
    good: ["worship", "resting"],
    bad: ["wedding", "moving", "construction", "travel", "heights"],
  },
  {
    name: "Thành",
    good: [...MAJOR_ACTIVITIES, "study", "trading"],
    bad: ["disputes"],
  },
  { name: "Thu", good: ["saving", "trading"], bad: ["lending"] },
  {
    name: "Khai",
    good: ["construction", "travel", "study", "visiting"],
    bad: ["disputes"],
  },
  {
    name: "Bế",
    good: ["saving", "resting"],
    bad: [...MAJOR_ACTIVITIES, "opening"],
  },
];

const TABOOS: { days: number[]; bad: Activity[] }[] = [
  // Tam Nương
  {
    days: [3, 7, 13, 18, 22, 27],
    bad: ["wedding", "construction", "travel"],
  },
  // Nguyệt Kỵ
  { days: [5, 14, 23], bad: [...MAJOR_ACTIVITIES] },
];

export function trucOf(date: CivilDate): Truc {
  return TRUC[mod(dayBranchOf(date) - termBranchOf(date), 12)];
}

function tabooOf(lunarDay: number) {
  return TABOOS.find(({ days }) => days.includes(lunarDay));
}

function isMajor(activity: Activity): activity is MajorActivity {
  return MAJOR_ACTIVITIES.some((major) => major === activity);
}

/** The Trực's advice, overruled by a taboo day and tempered by hắc đạo. */
export function adviceFor(
  date: CivilDate,
  lunarDay: number,
  hoangDao: boolean,
): Advice {
  const truc = trucOf(date);
  const taboo = tabooOf(lunarDay)?.bad ?? [];
  return {
    good: truc.good.filter(
      (activity) =>
        !taboo.includes(activity) && (hoangDao || !isMajor(activity)),
    ),
    bad: [...taboo, ...truc.bad.filter((each) => !taboo.includes(each))],
  };
}

/** Hoàng đạo days get 3 to 5 and hắc đạo days 1 or 2, so the two agree. */
export function starsFor({ good, bad }: Advice, hoangDao: boolean): number {
  const suited = good.filter(isMajor).length;
  const avoided = bad.filter(isMajor).length;
  if (!hoangDao) {
    return avoided >= 3 ? 1 : 2;
  }
  if (suited === MAJOR_ACTIVITIES.length) {
    return 5;
  }
  return suited > avoided ? 4 : 3;
}

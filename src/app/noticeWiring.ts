import { atom } from "jotai/vanilla";

import { todayAtom } from "../atoms/clock";
import { foregroundAtom } from "../atoms/devices";
import { replanAtom, tappedTargetAtom } from "../atoms/notices";
import { permissionAtom, readPermissionAtom } from "../atoms/permission";
import { records } from "../atoms/records";
import {
  advanceRunAtom,
  controlRunAtom,
  runAtom,
  secondsLeftAtom,
} from "../atoms/run";
import { writesDoneAtom } from "../atoms/writing";
import { HANDOVER_MS } from "../core/notices";
import { stopsAfterStep } from "../core/run";
import type { NoticeEvent } from "../models/notice";
import { follow, type Store } from "./store";

const handoverAtom = atom((get) => {
  const run = get(runAtom);
  return (
    run?.status === "running" &&
    get(secondsLeftAtom) * 1000 <= HANDOVER_MS &&
    stopsAfterStep(run)
  );
});

/** The settings that notices depend on, as one value that can be compared. */
const noticeSettingsAtom = atom((get) => {
  const settings = get(records.settings);
  return [
    settings.timerNotify,
    settings.timerSound,
    settings.dailyLunar,
    settings.dailyLunarTimeMin,
    settings.auspiciousAlerts,
  ].join();
});

/** Replans now, and whenever anything that the plan depends on changes. */
export function driveNotices(store: Store) {
  return follow(
    store,
    (get) => [
      get(runAtom),
      get(handoverAtom),
      get(records.events),
      get(noticeSettingsAtom),
      get(foregroundAtom),
      get(permissionAtom),
      get(todayAtom),
    ],
    () => void store.set(replanAtom),
  );
}

/** Android ends a background task when this settles, so it waits for it all. */
export async function handleNoticeEvent(store: Store, event: NoticeEvent) {
  if (event.type === "opened") {
    store.set(tappedTargetAtom, event.target);
    return;
  }
  if (event.type === "control") {
    store.set(controlRunAtom, event.control);
  } else if (!store.get(foregroundAtom)) {
    store.set(advanceRunAtom, false);
  }
  await store.set(readPermissionAtom);
  await store.set(replanAtom);
  await store.set(writesDoneAtom);
}

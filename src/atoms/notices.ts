import { atom, type Getter, type Setter } from "jotai/vanilla";

import { noticeChanges, type PlanInput, planNotices } from "../core/notices";
import { LIMITS } from "../models/limits";
import type { Notice, NoticeTarget, ScheduledNotice } from "../models/notice";
import { i18n } from "../ui/i18n";
import { readClockAtom } from "./clock";
import { devicesAtom, foregroundAtom } from "./devices";
import {
  noticesAllowedAtom,
  permissionAtom,
  reportRefusalAtom,
} from "./permission";
import { perStore } from "./perStore";
import { lockedKeysAtom, records } from "./records";

/** The plan as last applied. */
export const scheduledNoticesAtom = atom<ScheduledNotice[]>([]);

/** What a tapped notice asks to open, until navigation has done so. */
export const tappedTargetAtom = atom<NoticeTarget | null>(null);

const syncAtom = perStore(() => ({
  /** What each notice held when this process armed it. A launch re-arms all. */
  armed: new Map<string, string>(),
  card: undefined as string | undefined,
  running: Promise.resolve(true),
  queued: undefined as Promise<boolean> | undefined,
}));

export function planInput(get: Getter, now: number): PlanInput {
  return {
    run: get(records.run),
    events: get(records.events),
    settings: get(records.settings),
    foreground: get(foregroundAtom),
    now,
  };
}

function succeeds(call: () => Promise<unknown>) {
  return Promise.resolve()
    .then(call)
    .then(
      () => true,
      () => false,
    );
}

/** Makes the system match the plan. False if it refused any call. */
async function sync(get: Getter, set: Setter) {
  const { notices: scheduler } = get(devicesAtom);
  const state = get(syncAtom);
  const pendingIds = await scheduler.pendingIds();

  const input = planInput(get, set(readClockAtom));
  const plan = planNotices(input, i18n.t);
  const allowed = get(noticesAllowedAtom);
  // iOS keeps wall times, and Android fixes exactness when an alarm is set.
  const { exactAlarms } = get(permissionAtom);
  const print = (notice: Notice) =>
    JSON.stringify([
      notice,
      exactAlarms,
      new Date(notice.fireAt).getTimezoneOffset(),
    ]);
  const { stale, toArm } = noticeChanges(
    plan.notices,
    pendingIds,
    (notice) => state.armed.get(notice.id) === print(notice),
    { ...input, unread: get(lockedKeysAtom) },
  );

  const pending = new Set(pendingIds);
  const cancelled = await Promise.all(
    stale.map((id) =>
      succeeds(() => scheduler.cancel(id).then(() => pending.delete(id))),
    ),
  );
  let refusals = cancelled.filter((done) => !done).length;
  const room = LIMITS.pendingNotices - refusals;
  const fitting = new Set(plan.notices.slice(0, room));

  for (const notice of allowed ? toArm : []) {
    if (notice.kind !== "timerEnd" && !fitting.has(notice)) {
      continue;
    }
    if (await succeeds(() => scheduler.schedule(notice))) {
      pending.add(notice.id);
      state.armed.set(notice.id, print(notice));
    } else {
      refusals += 1;
    }
  }
  for (const id of state.armed.keys()) {
    if (!pending.has(id)) {
      state.armed.delete(id);
    }
  }
  set(
    scheduledNoticesAtom,
    plan.notices.map((notice) =>
      pending.has(notice.id) ? { ...notice, osId: notice.id } : notice,
    ),
  );

  const card = allowed ? plan.card : null;
  if (state.card !== JSON.stringify(card)) {
    await scheduler.showLockScreenCard(card);
    state.card = JSON.stringify(card);
  }
  return refusals === 0;
}

/**
 * The one way that notices change. Syncs run one at a time, and all who ask
 * while one is running share the next. A refusal is shown and gives false.
 */
export const replanAtom = atom(null, (get, set) => {
  const state = get(syncAtom);
  state.queued ??= state.running.then(async () => {
    state.queued = undefined;
    const done = await sync(get, set).catch(() => false);
    if (!done) {
      set(reportRefusalAtom);
    }
    return done;
  });
  state.running = state.queued;
  return state.running;
});

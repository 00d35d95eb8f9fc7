import type { TFunction } from "i18next";

import type { SavedEvent } from "../../models/event";
import { LIMITS } from "../../models/limits";
import type { LockScreenCard, Notice } from "../../models/notice";
import type { Run } from "../../models/run";
import type { Settings } from "../../models/settings";
import { catchUp } from "../run";
import { dailyNotices, eventNotices } from "./calendarNotices";
import { boundariesOf, boundaryNotice, lockScreenCard } from "./runNotices";
import { cutShort } from "./series";

export interface PlanInput {
  run: Run | null;
  events: SavedEvent[];
  settings: Settings;
  foreground: boolean;
  now: number;
}

export interface Plan {
  /** Nearest first. */
  notices: Notice[];
  card: LockScreenCard | null;
  /** When the last step notice that fits fires, if some do not fit. */
  stepsCutAt?: number;
}

const EVENTS_IN_RUN = 20;
const DAILY_IN_RUN = 2;
const DAILY_AT_LEAST = 7;

/**
 * An open app sounds the end itself. For the last second the end notice steps
 * back by BACKSTOP_MS, to fire only if the app dies before it can cancel it.
 */
export const HANDOVER_MS = 1000;
export const BACKSTOP_MS = 5000;

function calendarPart(input: PlanInput, inRun: boolean, t: TFunction) {
  const { events, settings, now } = input;
  const forDaily = settings.dailyLunar ? DAILY_AT_LEAST : 0;
  const room = inRun ? EVENTS_IN_RUN : LIMITS.pendingNotices - forDaily;
  const auspicious = settings.auspiciousAlerts;
  const alerts = eventNotices(events, now, { auspicious, room }, t);
  if (!settings.dailyLunar) {
    return alerts;
  }
  const days = inRun ? DAILY_IN_RUN : LIMITS.pendingNotices - alerts.length;
  return [...alerts, ...dailyNotices(settings.dailyLunarTimeMin, now, days, t)];
}

function runPart(run: Run, input: PlanInput, room: number, t: TFunction) {
  const { foreground, now, settings } = input;
  const { steps, cut, end } = boundariesOf(run, foreground ? 0 : room - 1);
  const handedOver = foreground && end.at - now <= HANDOVER_MS;
  const at = handedOver ? end.at + BACKSTOP_MS : end.at;
  const notices = steps.map((step) =>
    boundaryNotice(step, settings.timerSound, t),
  );
  return {
    notices: [
      ...(cut ? cutShort(notices, t) : notices),
      boundaryNotice({ ...end, at }, settings.timerSound, t),
    ],
    stepsCutAt: cut ? steps.at(-1)?.at : undefined,
  };
}

/** Everything the system should have pending, and show, at this moment. */
export function planNotices(input: PlanInput, t: TFunction): Plan {
  const { settings, foreground, now } = input;
  const run = settings.timerNotify && input.run && catchUp(input.run, now);
  const inRun = run && run.status === "running";
  const calendar = calendarPart(input, Boolean(inRun), t);
  const timer = inRun
    ? runPart(run, input, LIMITS.pendingNotices - calendar.length, t)
    : { notices: [] };
  return {
    ...timer,
    notices: [...timer.notices, ...calendar].sort(
      (a, b) => a.fireAt - b.fireAt,
    ),
    card: run && !foreground ? lockScreenCard(run, t) : null,
  };
}

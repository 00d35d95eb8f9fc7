import type { Notice } from "../../models/notice";
import type { RecordKey } from "../../models/stored";
import { readNoticeId } from "./ids";
import type { PlanInput } from "./plan";

/** Android moves an alarm to at least 5 s after it was set. */
const IMMINENT_MS = 6000;
/** How late an inexact or dozing alarm is still worth having. */
const PATIENCE_MS = 12 * 60 * 60 * 1000;

/**
 * A notice whose time has come is out of the plan, but may still be on its way:
 * two reminders share 09:00, and the first one's delivery causes a replan.
 */
function isOnItsWay(id: string, { run, events, foreground, now }: PlanInput) {
  const { forRun, fireAt, subject } = readNoticeId(id);
  if (!(fireAt <= now && now - fireAt < PATIENCE_MS)) {
    return false;
  }
  return forRun
    ? !foreground && run !== null && run.status !== "paused"
    : subject === "" || events.some((event) => event.id === subject);
}

/** While a record cannot be read, the notices made from it are all that is left. */
function restsOnUnread(id: string, unread: RecordKey[]) {
  const { forRun, subject } = readNoticeId(id);
  return !forRun && unread.includes(subject === "" ? "settings" : "events");
}

/** What makes the pending notices match the plan. The run's end is armed first. */
export function noticeChanges(
  planned: Notice[],
  pendingIds: string[],
  isUpToDate: (notice: Notice) => boolean,
  input: PlanInput & { unread: RecordKey[] },
) {
  const wanted = new Set(planned.map(({ id }) => id));
  const pending = new Set(pendingIds);
  const stale = pendingIds.filter(
    (id) =>
      !wanted.has(id) &&
      !isOnItsWay(id, input) &&
      !restsOnUnread(id, input.unread),
  );
  const isSettled = (notice: Notice) =>
    pending.has(notice.id) &&
    (isUpToDate(notice) || notice.fireAt - input.now < IMMINENT_MS);
  const due = planned.filter((notice) => !isSettled(notice));
  return {
    stale,
    toArm: [
      ...due.filter(({ kind }) => kind === "timerEnd"),
      ...due.filter(({ kind }) => kind !== "timerEnd"),
    ],
  };
}

import type { NoticeKind } from "../../models/notice";

/** An id holds enough to judge a pending notice after the app has restarted. */
export function noticeId(kind: NoticeKind, fireAt: number, subject = "") {
  return `${kind}:${fireAt}:${subject}`;
}

export function readNoticeId(id: string) {
  const [kind, fireAt, ...subject] = id.split(":");
  return {
    forRun: kind === "timerEnd" || kind === "timerStep",
    fireAt: Number(fireAt),
    subject: subject.join(":"),
  };
}

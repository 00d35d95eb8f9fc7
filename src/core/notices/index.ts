export { noticeChanges } from "./changes";
export { BACKSTOP_MS, HANDOVER_MS, type PlanInput, planNotices } from "./plan";

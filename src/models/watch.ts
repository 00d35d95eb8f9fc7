import { type InferType, object } from "yup";

import { choice, counts, instant } from "./fields";
import { LIMITS } from "./limits";

export const watchSchema = object({
  status: choice(["idle", "running", "stopped"] as const),
  /** Present only while running. */
  startedAt: instant.optional(),
  accumulatedMs: instant,
  /** The elapsed time at each lap, oldest first. */
  laps: counts(LIMITS.laps),
}).test({
  name: "typeError",
  test: (watch) =>
    (watch.status === "running") === (watch.startedAt !== undefined),
});
export type Watch = InferType<typeof watchSchema>;

export const IDLE_WATCH: Watch = { status: "idle", accumulatedMs: 0, laps: [] };

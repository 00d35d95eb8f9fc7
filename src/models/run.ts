import { type InferType, object } from "yup";

import { choice, counts, instant, label, whole } from "./fields";
import { flowSchema } from "./flow";
import { LIMITS } from "./limits";

export const runSchema = object({
  presetId: label.optional(),
  /** The run's own copy: editing the preset does not touch it. */
  flow: flowSchema.required(),
  status: choice(["running", "paused", "waiting", "finished"] as const),
  stepIndex: whole(0, LIMITS.stepsPerPreset - 1),
  /** Counts from 1. */
  round: whole(1, LIMITS.repeats),
  /** Present only while running. */
  stepEndsAt: instant.optional(),
  /** Left of the step when it last started, resumed or paused. */
  remainingMs: instant,
  /** Added to the current step with +30 s. */
  extraMs: instant,
  /** Spent running, up to the moment that `remainingMs` describes. */
  runMs: instant,
  /** Each skipped step's place in the flow; `skippedCount` is its length. */
  skipped: counts(LIMITS.stepsPerPreset * LIMITS.repeats),
}).test({
  name: "typeError",
  test: (run) =>
    !run ||
    (run.stepIndex < run.flow?.steps?.length &&
      run.round <= run.flow.repeatCount &&
      (run.status === "running") === (run.stepEndsAt !== undefined)),
});
export type Run = InferType<typeof runSchema>;

export type RunControl =
  | "pause"
  | "resume"
  | "skip"
  | "previous"
  | "restartStep"
  | "restartFlow"
  | "extend"
  | "continue";

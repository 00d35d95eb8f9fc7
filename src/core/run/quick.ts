import { type Flow, STEP_DEFAULTS } from "../../models/flow";

export function quickFlow(durationSec: number): Flow {
  return {
    name: "",
    repeatCount: 1,
    steps: [{ ...STEP_DEFAULTS, type: "work", name: "", durationSec }],
  };
}

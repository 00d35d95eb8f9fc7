import type { Flow, StepType } from "../../models/flow";
import { playsIn, tallyOf } from "./slots";

/** A stretch of one colour; `from` and `to` are fractions of the flow. */
export interface Band {
  type: StepType;
  from: number;
  to: number;
}

type Shape = Pick<Flow, "repeatCount"> & {
  steps: Pick<Flow["steps"][number], "type" | "rounds" | "durationSec">[];
};

const MOST_BANDS = 120;

/**
 * The flow as bands of colour. The rounds between the first and the last are
 * all alike, so when they are too thin to see, fewer and wider ones stand in.
 */
export function bandsOf(flow: Shape): Band[] {
  const { steps, repeatCount } = flow;
  const total = tallyOf(flow).seconds;
  const room = Math.max(3, Math.floor(MOST_BANDS / steps.length));
  const drawn = Math.min(repeatCount, room);
  const bands: Band[] = [];
  let from = 0;
  for (let nth = 1; nth <= drawn; nth++) {
    const round = nth === drawn ? repeatCount : nth;
    const stretch =
      nth === 1 || nth === drawn ? 1 : (repeatCount - 2) / (drawn - 2);
    steps.forEach(({ type, durationSec }, stepIndex) => {
      if (durationSec > 0 && playsIn(flow, { stepIndex, round })) {
        const to = from + (durationSec * stretch) / total;
        bands.push({ type, from, to });
        from = to;
      }
    });
  }
  return bands;
}

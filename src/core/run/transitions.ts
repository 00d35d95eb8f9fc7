import type { Flow } from "../../models/flow";
import type { Run, RunControl } from "../../models/run";
import { firstSlot, placeOf, type Slot, slotAfter, slotBefore } from "./slots";
import { msLeft, stepOf } from "./view";

const EXTRA_MS = 30_000;

function running(run: Run, at: number): Run {
  return { ...run, status: "running", stepEndsAt: at + run.remainingMs };
}

/** Moves the time run so far into `runMs`, leaving the run paused. */
function halt(run: Run, at: number): Run {
  const remainingMs = msLeft(run, at);
  return {
    ...run,
    status: "paused",
    stepEndsAt: undefined,
    remainingMs,
    runMs: run.runMs + run.remainingMs - remainingMs,
  };
}

function enter(run: Run, { stepIndex, round }: Slot): Run {
  const remainingMs = run.flow.steps[stepIndex].durationSec * 1000;
  return { ...run, stepIndex, round, remainingMs, extraMs: 0 };
}

/** Takes a halted run to its next step, or finishes it. */
function leave(run: Run, then: (entered: Run) => Run): Run {
  const next = slotAfter(run.flow, run);
  return next
    ? then(enter(run, next))
    : { ...run, status: "finished", remainingMs: 0 };
}

export function startRun(flow: Flow, now: number, presetId?: string): Run {
  const first = firstSlot(flow);
  if (!first) {
    throw new RangeError("No step of this flow plays.");
  }
  const copy = {
    name: flow.name,
    repeatCount: flow.repeatCount,
    steps: flow.steps.map(
      ({ type, name, durationSec, note, rounds, waitForTap }) => ({
        type,
        name,
        durationSec,
        note,
        rounds,
        waitForTap,
      }),
    ),
  };
  const unstarted: Run = {
    presetId,
    flow: copy,
    status: "paused",
    ...first,
    remainingMs: 0,
    extraMs: 0,
    runMs: 0,
    skipped: [],
  };
  return running(enter(unstarted, first), now);
}

/** The run at the instant that its current step's time is up. */
export function endStep(run: Run, endsAt: number): Run {
  const ended = halt(run, endsAt);
  return stepOf(run).waitForTap
    ? { ...ended, status: "waiting" }
    : leave(ended, (entered) => running(entered, endsAt));
}

/** The run as it stands now. The same object, if no step has ended. */
export function catchUp(run: Run, now: number): Run {
  if (run.stepEndsAt !== undefined && run.stepEndsAt - now > run.remainingMs) {
    // The clock was set back to before this stretch began.
    return running(run, now);
  }
  let current = run;
  while (current.stepEndsAt !== undefined && current.stepEndsAt <= now) {
    current = endStep(current, current.stepEndsAt);
  }
  return current;
}

/** The same run, measured from now: no clock change can undo what has run. */
export function checkpointRun(run: Run, now: number): Run {
  const current = catchUp(run, now);
  return current.status === "running"
    ? running(halt(current, now), now)
    : current;
}

/** Applies a control to a caught-up run. The same object, if it has no effect. */
export function applyControl(run: Run, control: RunControl, now: number): Run {
  const { flow, status } = run;
  if (status === "finished") {
    return run;
  }
  const halted = halt(run, now);
  const goOn = (next: Run) => (status === "paused" ? next : running(next, now));

  switch (control) {
    case "pause":
      return status === "running" ? halted : run;
    case "resume":
      return status === "paused" ? running(run, now) : run;
    case "continue":
      return status === "waiting" ? leave(halted, goOn) : run;
    case "skip": {
      // A step that waits has had its time, so it counts as done.
      const skipped =
        status === "waiting"
          ? run.skipped
          : [...run.skipped, placeOf(flow, run)];
      return leave({ ...halted, skipped }, goOn);
    }
    case "previous": {
      const before = slotBefore(flow, run);
      if (!before) {
        return run;
      }
      const place = placeOf(flow, before);
      const skipped = run.skipped.filter((other) => other !== place);
      return goOn(enter({ ...halted, skipped }, before));
    }
    case "restartStep":
      return goOn(enter(halted, run));
    case "restartFlow":
      return startRun(flow, now, run.presetId);
    case "extend":
      return goOn({
        ...halted,
        remainingMs: halted.remainingMs + EXTRA_MS,
        extraMs: run.extraMs + EXTRA_MS,
      });
  }
}

import * as fc from "fast-check";

import { decodeRecords, encodeRecords } from "../../../src/core/data";
import {
  applyControl,
  bandsOf,
  catchUp,
  checkpointRun,
  msLeft,
  spanOf,
  startRun,
  summaryOf,
  tallyOf,
} from "../../../src/core/run";
import { anyControl, anyFlow, playlist } from "../../support/flows";

/** A timer that counts seconds one at a time, and knows nothing of clocks. */
function naiveTimer(flow) {
  const list = playlist(flow);
  const timer = {
    list,
    go(at) {
      timer.at = at;
      timer.left = list[at].durationSec;
    },
    start() {
      Object.assign(timer, { status: "running", ran: 0, outcomes: [] });
      timer.go(0);
    },
    leave(outcome) {
      timer.outcomes.push(outcome);
      if (timer.at === list.length - 1) {
        Object.assign(timer, { status: "finished", left: 0 });
      } else {
        timer.go(timer.at + 1);
      }
    },
    second() {
      if (timer.status !== "running") {
        return;
      }
      timer.ran += 1;
      timer.left -= 1;
      if (timer.left === 0 && list[timer.at].waitForTap) {
        timer.status = "waiting";
      } else if (timer.left === 0) {
        timer.leave("done");
      }
    },
    control(name) {
      const { status } = timer;
      const waiting = status === "waiting";
      const carryOn = (change) => {
        timer.status = waiting ? "running" : status;
        change();
      };
      if (status === "finished") {
        return;
      }
      if (name === "pause" && status === "running") {
        timer.status = "paused";
      } else if (name === "resume" && status === "paused") {
        timer.status = "running";
      } else if (name === "skip" || (name === "continue" && waiting)) {
        carryOn(() => timer.leave(waiting ? "done" : "skipped"));
      } else if (name === "previous" && timer.at > 0) {
        timer.outcomes.pop();
        carryOn(() => timer.go(timer.at - 1));
      } else if (name === "restartStep") {
        carryOn(() => timer.go(timer.at));
      } else if (name === "extend") {
        carryOn(() => (timer.left += 30));
      } else if (name === "restartFlow") {
        timer.start();
      }
    },
  };
  timer.start();
  return timer;
}

const sum = (steps) => steps.reduce((all, step) => all + step.durationSec, 0);

const anyMove = fc.oneof(
  fc.record({ control: anyControl }),
  fc.record({ gap: fc.integer({ min: 1, max: 12 }) }),
  fc.record({ gap: fc.integer({ min: 1, max: 400 }) }),
  fc.constantFrom({ restart: true }, { checkpoint: true }),
);

test("a run agrees with a second-by-second count, whatever is done to it", () => {
  fc.assert(
    fc.property(
      anyFlow(6),
      fc.array(anyMove, { maxLength: 40, size: "max" }),
      (flow, moves) => {
        let now = 1_800_000_000_000;
        let run = startRun(flow, now);
        let stored = run;
        const naive = naiveTimer(flow);

        for (const move of [...moves, { control: "resume" }, { gap: 900 }]) {
          if (move.gap) {
            now += move.gap * 1000;
            Array.from({ length: move.gap }).forEach(naive.second);
          } else if (move.control) {
            run = stored = applyControl(run, move.control, now);
            naive.control(move.control);
          } else if (move.checkpoint) {
            run = stored = checkpointRun(run, now);
          } else {
            run = decodeRecords(encodeRecords({ run: stored })).run;
          }
          run = catchUp(run, now);

          const { stepIndex, round } = naive.list[naive.at];
          const { end, total } = spanOf(run);
          expect([run.status, run.stepIndex, run.round]).toEqual([
            naive.status,
            stepIndex,
            round,
          ]);
          expect(msLeft(run, now)).toBe(naive.left * 1000);
          expect(total - end).toBe(sum(naive.list.slice(naive.at + 1)));
        }

        while (run.status !== "finished") {
          run = applyControl(run, "skip", now);
          naive.control("skip");
        }
        const count = (kind) => naive.outcomes.filter((o) => o === kind).length;
        expect(summaryOf(run)).toEqual({
          totalSeconds: naive.ran,
          doneCount: count("done"),
          skippedCount: count("skipped"),
        });
      },
    ),
    { numRuns: 400 },
  );
});

test("the total counts what plays, and the strip covers it without gaps", () => {
  fc.assert(
    fc.property(anyFlow(99), (flow) => {
      const list = playlist(flow);
      expect(tallyOf(flow)).toEqual({ steps: list.length, seconds: sum(list) });

      const bands = bandsOf(flow);
      expect(bands.length).toBeLessThanOrEqual(120);
      expect(bands.at(-1).to).toBeCloseTo(1);
      const work = bands.filter(({ type }) => type === "work");
      expect(
        work.reduce((all, { from, to }) => all + to - from, 0),
      ).toBeCloseTo(
        sum(list.filter(({ type }) => type === "work")) / sum(list),
      );
    }),
  );
});

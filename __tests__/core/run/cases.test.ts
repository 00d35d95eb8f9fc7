import { clockText } from "../../../src/core/duration";
import {
  applyControl,
  catchUp,
  msLeft,
  startRun,
  summaryOf,
  tallyOf,
} from "../../../src/core/run";
import { flow, HOUR, MINUTE, SECOND, step, TABATA } from "../../support/flows";

const T0 = 1_800_000_000_000;

test.each([
  ["5:20", TABATA],
  [
    "4:00",
    flow(
      8,
      step("prep", 10, { rounds: "first" }),
      step("work", 20),
      step("rest", 10, { rounds: "notLast" }),
    ),
  ],
  [
    "2:10:00",
    flow(
      4,
      step("work", 1500),
      step("rest", 300, { rounds: "notLast" }),
      step("rest", 900, { rounds: "last" }),
    ),
  ],
])("a flow totals %s", (total, routine) => {
  expect(clockText(tallyOf(routine).seconds)).toBe(total);
});

test("each step starts where the last ended, however late it is noticed", () => {
  let run = startRun(TABATA, T0);
  for (let now = T0; run.round < 8; now += 7_777) {
    run = catchUp(run, now);
  }
  expect((run.stepEndsAt - T0) % (10 * SECOND)).toBe(0);
  expect(summaryOf(catchUp(run, T0 + HOUR)).totalSeconds).toBe(320);
});

test("+30 s with 0:10 left gives 0:40, and the next step its own length", () => {
  const now = T0 + 10 * SECOND;
  const run = applyControl(
    startRun(flow(2, step("work", 20)), T0),
    "extend",
    now,
  );
  expect(msLeft(run, now)).toBe(40 * SECOND);
  const later = now + 40 * SECOND;
  expect(msLeft(catchUp(run, later), later)).toBe(20 * SECOND);
});

test("after Skip then Previous the step starts again and is not skipped", () => {
  const skipped = applyControl(startRun(TABATA, T0), "skip", T0 + 4 * SECOND);
  const back = applyControl(skipped, "previous", T0 + 5 * SECOND);
  expect([back.stepIndex, msLeft(back, T0 + 5 * SECOND)]).toEqual([0, 10_000]);
  expect(summaryOf(catchUp(back, T0 + HOUR))).toEqual({
    totalSeconds: 325,
    doneCount: 24,
    skippedCount: 0,
  });
});

test("a waiting step holds for ten minutes, which do not count", () => {
  const recipe = flow(
    1,
    step("work", 60, { waitForTap: true }),
    step("rest", 90),
  );
  const back = T0 + 11 * MINUTE;
  const waiting = catchUp(startRun(recipe, T0), back);
  expect([waiting.status, waiting.stepIndex]).toEqual(["waiting", 0]);
  const next = applyControl(waiting, "continue", back);
  expect(msLeft(next, back)).toBe(90 * SECOND);
  expect(summaryOf(catchUp(next, back + HOUR)).totalSeconds).toBe(150);
});

test("a clock set back an hour leaves no more than the step, still counting", () => {
  const now = T0 - HOUR;
  const run = catchUp(startRun(TABATA, T0), now);
  expect(msLeft(run, now)).toBe(10 * SECOND);
  expect(msLeft(run, now + 4 * SECOND)).toBe(6 * SECOND);
});

test("a flow in which nothing plays cannot start", () => {
  const empty = flow(1, step("rest", 5, { rounds: "notLast" }));
  expect(() => startRun(empty, T0)).toThrow(RangeError);
});

import * as fc from "fast-check";

import { replanAtom } from "../../src/atoms/notices";
import { records } from "../../src/atoms/records";
import {
  clearRunAtom,
  controlRunAtom,
  startRunAtom,
} from "../../src/atoms/run";
import { planNotices } from "../../src/core/notices";
import { catchUp } from "../../src/core/run";
import { i18n } from "../../src/ui/i18n";
import { anniversaries, anyControl, anyFlow } from "../support/flows";
import { bootRuntime, elapse } from "../support/runtime";

const anyMove = fc.oneof(
  { weight: 3, arbitrary: fc.record({ control: anyControl }) },
  {
    weight: 4,
    arbitrary: fc.record({ wait: fc.integer({ min: 1, max: 60_000 }) }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      app: fc.constantFrom("lock", "lock", "open", "restart"),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ start: fc.option(anyFlow(99), { freq: 4 }) }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      refuse: fc.constantFrom("schedule", "cancel", "cancelAll", "pendingIds"),
      control: anyControl,
    }),
  },
);

async function play(app, move) {
  const { notices } = app.phone;
  if (move.control) {
    notices.refuses = (call) => call === move.refuse;
    await app.set(controlRunAtom, move.control);
    notices.refuses = () => false;
  } else if (move.wait) {
    await elapse(move.wait);
  } else if (move.app === "restart") {
    app.kill();
    await app.open();
  } else if (move.app) {
    await app[move.app]();
  } else {
    await app.open();
    await (move.start
      ? app.set(startRunAtom, move.start)
      : app.set(clearRunAtom));
  }
}

test.each(["ios", "android"])(
  "%s: pending notices are the plan, at most 60 with the end, and nothing alerts twice",
  (platform) =>
    fc.assert(
      fc.asyncProperty(
        anyFlow(99),
        fc.array(anyMove, { maxLength: 25, size: "max" }),
        async (flow, moves) => {
          const events = anniversaries(9);
          const app = await bootRuntime({
            platform,
            records: { events, settings: { dailyLunar: true } },
          });
          const { notices, played } = app.phone;
          await app.set(startRunAtom, flow);

          for (const move of moves) {
            const [soundsBefore, noticesBefore] = [
              played.length,
              notices.delivered.length,
            ];
            await play(app, move);
            // Only the end may go past the limit, and only while calls are refused.
            expect(notices.pending.size).toBeLessThanOrEqual(
              move.refuse ? 61 : 60,
            );
            // A locked iPhone runs no code, so its plan is as of the last replan.
            if (move.refuse || (platform === "ios" && !app.phone.foreground)) {
              await app.set(replanAtom);
            }

            const now = Date.now();
            const run =
              app.get(records.run) && catchUp(app.get(records.run), now);
            const { foreground } = app.phone;
            const settings = app.get(records.settings);
            const plan = planNotices(
              { run, events, settings, foreground, now },
              i18n.t,
            );
            const ids = (list) => list.map(({ id }) => id).sort();
            expect(ids(notices.list())).toEqual(ids(plan.notices));
            expect(
              notices.list().filter(({ kind }) => kind === "timerEnd"),
            ).toHaveLength(run?.status === "running" ? 1 : 0);

            const cues = played
              .slice(soundsBefore)
              .filter(({ sound }) => sound !== "tick");
            const shown = notices.delivered.slice(noticesBefore);
            const times = move.wait
              ? [...cues, ...shown].map(({ at }) => at)
              : [];
            expect(new Set(times).size).toBe(times.length);
            expect(foreground ? shown : cues).toEqual([]);
          }
          const alerts = notices.delivered.map(({ id }) => id);
          expect(new Set(alerts).size).toBe(alerts.length);
          app.kill();
          jest.clearAllTimers();
        },
      ),
      { numRuns: 40 },
    ),
);

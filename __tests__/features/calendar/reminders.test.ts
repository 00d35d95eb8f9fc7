import { dateKey, shiftDays } from "../../../src/core/civil";
import { toLunar } from "../../../src/core/lunar";
import { runInZone } from "../../core/civil/zones";
import { eventOn } from "../../core/events/sample";
import { everyDay } from "../../fixtures/lunar";
import { bootRuntime, elapse } from "../../support/runtime";

// prettier-ignore
const ANNIVERSARIES = [
  "1/1", "9/1", "30/2", "10/3", "15/4", "5/5", "10/6", "15/7",
  "30/8", "9/9", "2/10", "25/11", "18/12", "23/12", "30/12",
].map((day) => eventOn("lunar", `${day}/2000`, { reminderDays: [7, 3, 1] }));

const RECORDS = { events: ANNIVERSARIES, settings: { dailyLunar: true } };

/** Found by walking the days, not by the rules that the planner uses. */
function dueBetween(from, to) {
  return everyDay("2027-01-01", "2030-02-01")
    .flatMap((day) => {
      const lunar = toLunar(day);
      const endsMonth = toLunar(shiftDays(day, 1)).day === 1;
      return ANNIVERSARIES.filter(
        (event) =>
          !lunar.leap &&
          event.month === lunar.month &&
          (event.day === 30 ? endsMonth : event.day === lunar.day),
      ).flatMap(({ id }) =>
        [7, 3, 1].map(
          (days) => `${dateKey(shiftDays(day, -days))} 09:00 ${id}`,
        ),
      );
    })
    .filter((line) => line > `${from} 12:00` && line < `${to} 12:00`)
    .sort();
}

function reminders(notices, timeField) {
  return notices
    .filter(({ kind }) => kind === "eventReminder")
    .map((notice) => {
      const local = new Date(notice[timeField]).toLocaleString("sv");
      return `${local.slice(0, 16)} ${notice.eventId}`;
    })
    .sort();
}

const noonOn = (day) => Date.parse(`${day}T12:00`);

describe.each(["Asia/Ho_Chi_Minh", "America/Los_Angeles"])("in %s", (zone) => {
  runInZone(zone);
  const boot = (platform) =>
    bootRuntime({ now: noonOn("2027-01-06"), records: RECORDS, platform });

  test("15 yearly events have every reminder of 12 months pending, beside the daily one", async () => {
    const { phone } = await boot("ios");
    const pending = phone.notices.list();
    expect(reminders(pending, "fireAt")).toEqual(
      expect.arrayContaining(dueBetween("2027-01-06", "2028-01-06")),
    );
    expect(pending).toHaveLength(60);
    expect(pending.some(({ kind }) => kind === "dailyLunar")).toBe(true);
  });

  test.each(["ios", "android"])(
    "opened twice a year on %s, every reminder of three years fires once, at 09:00",
    async (platform) => {
      const app = await boot(platform);
      for (const year of [2027, 2028, 2029]) {
        for (const visit of [`${year}-07-06`, `${year + 1}-01-06`]) {
          await app.lock();
          app.kill();
          await elapse(noonOn(visit) - Date.now());
          await app.open();
        }
      }
      const due = dueBetween("2027-01-06", "2030-01-06");
      expect(due.length).toBeGreaterThan(130);
      expect(reminders(app.phone.notices.delivered, "at")).toEqual(due);
    },
  );
});

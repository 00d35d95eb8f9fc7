import { screen } from "@testing-library/react-native";

import { nightTheme } from "../../../src/ui/theme";
import {
  choose,
  launchApp,
  pass,
  tap,
  tapLabel,
  type,
} from "../../support/app";
import { MINUTE } from "../../support/flows";

const shown = (id) => screen.getByTestId(id);

async function openSettings(options) {
  const app = await launchApp(options);
  await tap("tab-settings");
  return app;
}

test("acceptance check 10: with permission denied the banner shows, and timers still run", async () => {
  const app = await openSettings({ permission: "denied" });
  expect(shown("permission-banner")).toHaveTextContent(
    /Notifications are blocked/,
  );
  expect(shown("setting-timerNotify")).toBeChecked();
  expect(shown("setting-timerNotify")).toHaveTextContent(/Blocked/);
  await tap("setting-dailyLunar");
  expect(shown("setting-dailyLunar")).toHaveTextContent(/Blocked/);
  await tapLabel("Open settings");
  expect(app.phone.notices.openedPages).toEqual(["notifications"]);

  await tap("tab-timer");
  await tap("quick-common-1");
  await pass(MINUTE);
  expect(shown("summary-total")).toHaveTextContent("1:00");
  expect(app.phone.played.at(-1).sound).toBe("end");
});

test("Android shows no banner before it has asked, and asks at the first reminder", async () => {
  const app = await openSettings({
    platform: "android",
    permission: "unasked",
  });
  expect(screen.queryByTestId("permission-banner")).toBeNull();
  app.phone.notices.answer = "denied";
  await tap("setting-auspiciousAlerts");
  await app.relaunch();
  expect(shown("permission-banner")).toBeOnTheScreen();
  expect(app.phone.notices.timesAsked).toBe(1);
});

test("Android shows the alarm and battery state, each with its fix", async () => {
  const app = await openSettings({ platform: "android" });
  expect(shown("system-alarms")).toHaveTextContent(/Allowed/);
  await app.lock();
  Object.assign(app.phone.notices, {
    exactAlarms: false,
    batteryRestricted: true,
  });
  await app.unlock();
  expect(shown("permission-banner")).toHaveTextContent(/Exact alarms are off/);
  expect(shown("system-battery")).toHaveTextContent(/Optimised/);
  const pages = ["alarms", "battery", "hibernation"];
  for (const page of pages) {
    await tap(`system-${page}`);
  }
  expect(app.phone.notices.openedPages).toEqual(pages);
});

test("settings, and the page in use, outlive a restart", async () => {
  const app = await openSettings();
  await tap("setting-haptics");
  await choose("setting-theme", "Dark");
  await choose("setting-week-start", "Sunday");
  await app.relaunch();
  expect(shown("tab-settings")).toBeSelected();
  expect(shown("setting-haptics")).not.toBeChecked();
  expect(screen.getByText("Sounds")).toHaveStyle({
    color: nightTheme.colors.onSurface,
  });
  expect(app.phone.storage.data("settings").weekStart).toBe(0);
  expect(
    screen.queryByTestId("quick-start", { includeHiddenElements: true }),
  ).toBeNull();
});

test("the daily reminder follows its time, and ignores one that is not real", async () => {
  const app = await openSettings();
  await tap("setting-dailyLunar");
  await type("daily-time-hour", "18");
  await type("daily-time-minute", "45");
  await type("daily-time-minute", "75");
  expect(screen.getByText(/from 00:00 to 23:59/)).toBeOnTheScreen();
  expect(app.phone.notices.list()).toHaveLength(60);
  expect(app.phone.notices.list()[0].fireAt).toBe(
    new Date(2027, 0, 6, 18, 45).getTime(),
  );
  await tap("setting-dailyLunar");
  expect(app.phone.notices.list()).toEqual([]);
});

import { expect, test as base } from "@playwright/test";

/** Noon in Vietnam on Wednesday 6 January 2027. */
export const START = new Date("2027-01-06T12:00:00+07:00");

/** Fails any test in which the page throws. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});
export { expect };

/** Opens the app on a clock that runs, and that `page.clock` can move. */
export async function openApp(page, time = START) {
  await page.clock.install({ time });
  await page.goto("/");
  await expect(page.getByTestId("tab-timer")).toBeVisible();
}

/** Screens below the top one stay in the page, hidden. */
export function shown(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function button(page, name) {
  return page.getByRole("button", { name, exact: typeof name === "string" });
}

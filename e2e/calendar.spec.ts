import { expect, openApp, shown, test } from "./support";

async function fillDate(page, testId, written) {
  const [day, month, year] = written.split("/");
  for (const [part, text] of Object.entries({ day, month, year })) {
    await shown(page, `${testId}-${part}`).fill(text);
  }
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await shown(page, "tab-calendar").click();
});

test("a lunar anniversary is added, survives a reload, and is deleted", async ({
  page,
}) => {
  await shown(page, "calendar-events").click();
  await shown(page, "event-add").click();
  await shown(page, "event-title").fill("Giỗ ông nội");
  await shown(page, "event-category").selectOption({ label: "Family" });
  await shown(page, "event-lunar").click();
  await fillDate(page, "event-date", "10/3/1998");
  await expect(shown(page, "event-next")).toContainText("16 Apr 2027");
  await shown(page, "event-remind-3").click();
  await shown(page, "event-save").click();
  const row = shown(page, "occurrence-2027-04-16");
  await expect(row).toContainText(/13 Apr.*4 Apr 2028.*1 Apr/);

  await page.reload();
  await shown(page, "month-jump").click();
  await shown(page, "jump-month").selectOption({ label: "April" });
  await shown(page, "jump-go").click();
  const day = shown(page, "day-2027-04-16");
  await expect(day.getByTestId("event-dot")).toHaveCount(1);
  await day.click();
  await shown(page, "day-event").click();
  await shown(page, "event-delete").click();
  await shown(page, "confirm-yes").click();
  await expect(shown(page, "day-add-event")).toBeVisible();
  await shown(page, "back").click();
  await expect(day).toBeVisible();
  await expect(day.getByTestId("event-dot")).toHaveCount(0);
  await shown(page, "calendar-events").click();
  await expect(page.getByText("No events yet")).toBeVisible();
});

test("the converter works both ways, and names an impossible date", async ({
  page,
}) => {
  await shown(page, "calendar-convert").click();
  await fillDate(page, "convert-solar", "29/1/2025");
  await expect(shown(page, "converted-lunar")).toContainText(
    /1\/1\/2025.*Ất Tỵ/,
  );
  await fillDate(page, "convert-lunar", "1/6/2025");
  await shown(page, "convert-leap").click();
  await expect(shown(page, "converted-solar")).toContainText("25 July 2025");
  await fillDate(page, "convert-lunar", "30/9/2023");
  await expect(page.getByText("That month has 29 days")).toBeVisible();
  await expect(shown(page, "convert-leap")).toBeDisabled();
});

test("a day found in the almanac opens its detail", async ({ page }) => {
  await shown(page, "tab-almanac").click();
  await shown(page, "find-activity").selectOption({ label: "Travel" });
  await shown(page, "good-day-2027-02-06").click();
  await expect(shown(page, "day-detail")).toContainText("Tết Nguyên Đán");
  await expect(shown(page, "verdict-travel")).toContainText("Good");
});

test.describe("on a small phone in New York, in Vietnamese", () => {
  test.use({
    viewport: { width: 320, height: 568 },
    locale: "vi-VN",
    timezoneId: "America/New_York",
  });

  test("the month of a clock change shows each day once, on the screen", async ({
    page,
  }) => {
    await shown(page, "month-previous").click();
    await shown(page, "month-previous").click();
    await expect(shown(page, "month-jump")).toContainText("Tháng 11 năm 2026");
    const cells = await shown(page, /^day-2026-11-/).all();
    expect(cells).toHaveLength(30);
    for (const cell of cells) {
      const { x, width, height } = await cell.boundingBox();
      expect(x).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(320);
      expect(width).toBeGreaterThanOrEqual(44);
      expect(height).toBeGreaterThanOrEqual(48);
    }
  });
});

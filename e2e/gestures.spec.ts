import { button, centreOf, drag, expect, shown, test } from "./support";

test.use({ hasTouch: true, isMobile: true });
test.beforeEach(({ page }) => page.goto("/"));

const swipe = (page, from, to) =>
  drag(page, { x: from, y: 600 }, { x: to, y: 600 });

async function expectPage(page, name, heading) {
  await expect(page.getByTestId(`tab-${name}`)).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await expect(
    page.getByRole("heading", { name: heading }).first(),
  ).toBeInViewport({ ratio: 1 });
}

async function editTabata(page) {
  await shown(page, "preset-add").tap();
  await shown(page, "starter-tabata").tap();
  await expect(shown(page, "step-summary")).toHaveCount(3);
  await page.waitForTimeout(500);
}

test("swiping turns the pages, and the last one used opens next time", async ({
  page,
}) => {
  await expectPage(page, "timer", "Timer");
  await swipe(page, 350, 40);
  await expectPage(page, "calendar", "Calendar");
  await swipe(page, 350, 40);
  await expectPage(page, "almanac", "Almanac");
  await page.waitForTimeout(300);
  await page.reload();
  await expectPage(page, "almanac", "Almanac");
  await swipe(page, 40, 350);
  await expectPage(page, "calendar", "Calendar");
  await page.setViewportSize({ width: 844, height: 390 });
  await expectPage(page, "calendar", "Calendar");
});

test("dragging the dial sets the minutes and does not turn the page", async ({
  page,
}) => {
  const { x, y } = await centreOf(shown(page, "quick-dial"));
  await drag(
    page,
    { x: x + 35, y: y - 61 },
    { x: x + 70, y },
    { x, y: y + 70 },
    { x: x - 70, y },
  );
  await expect(shown(page, "quick-minutes")).toHaveValue("45");
  await expectPage(page, "timer", "Timer");
});

test("a step is dragged to a new place", async ({ page }) => {
  await editTabata(page);
  const handles = shown(page, "step-handle");
  const [from, to] = [
    await centreOf(handles.first()),
    await centreOf(handles.last()),
  ];
  await drag(page, from, { ...to, y: to.y + 10 });
  await page.waitForTimeout(600);
  await shown(page, "preset-save").tap();
  await shown(page, "preset").tap();
  await expect(shown(page, "run-step")).toHaveText("Work");
});

test("a step is swiped away, and Undo brings it back", async ({ page }) => {
  await editTabata(page);
  const { y } = await centreOf(shown(page, "step-summary").nth(1));
  await drag(page, { x: 340, y }, { x: 300, y });
  await page.waitForTimeout(600);
  await expect(shown(page, "preset-total")).toHaveText("Total 4:00");
  await drag(page, { x: 340, y }, { x: 80, y });
  await expect(shown(page, "preset-total")).toHaveText("Total 1:20");
  await button(page, "Undo").tap();
  await expect(shown(page, "preset-total")).toHaveText("Total 4:00");
  await expect(
    shown(page, "step-summary").filter({ hasText: "Work" }),
  ).toBeInViewport({ ratio: 1 });
});

test("a long press opens a preset's menu, and a stray swipe leaves a run going", async ({
  page,
}) => {
  await editTabata(page);
  await shown(page, "preset-save").tap();
  await shown(page, "preset").click({ delay: 900 });
  await shown(page, "preset-duplicate").tap();
  await expect(shown(page, "preset")).toHaveCount(2);

  await shown(page, "quick-start").tap();
  await drag(page, { x: 350, y: 400 }, { x: 40, y: 400 });
  await expect(shown(page, "run-remaining")).toHaveText(/4:5\d/);
});

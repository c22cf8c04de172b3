const {
  pressButton,
  solveMathProblems,
} = require("../../scripts/preview/pageActions");
const setUpPreview = require("./setUpPreview");

const openPreview = setUpPreview();

async function addWeekdayAlarm(page) {
  await pressButton(page, "Add alarm");
  await pressButton(page, "Weekdays");
  await pressButton(page, "Save alarm");
}

/** Collects the page's audio elements in window.playedElements; they are not in the DOM. */
function recordAudioElements() {
  const { play } = HTMLMediaElement.prototype;
  window.playedElements = [];
  HTMLMediaElement.prototype.play = function playAndRecord() {
    window.playedElements.push(this);
    return play.call(this);
  };
}

test("an alarm rings audibly and pays, and both survive a reload", async () => {
  const page = await openPreview({});
  await page.evaluate(recordAudioElements);
  await pressButton(page, "Skip");
  await addWeekdayAlarm(page);
  await pressButton(page, "Jump to next alarm");
  await page.waitForFunction(() =>
    window.playedElements.some(
      (element) => !element.paused && element.currentTime > 0.2,
    ),
  );
  await solveMathProblems(page);
  await pressButton(page, "Continue");
  await page.reload();

  expect(await page.getByTestId("coin-balance").textContent()).toBe("10");
  expect(await page.getByTestId("alarm-row").textContent()).toMatch(
    /07:00.*Weekdays/,
  );
});

test("scrolling the hour wheel changes the saved time", async () => {
  const page = await openPreview({ scenario: "empty" });
  await pressButton(page, "Add alarm");
  await page.getByTestId("hour-wheel").hover();
  await page.mouse.wheel(0, 88);
  await page.locator('[aria-label="Hour"][aria-valuetext="09"]').waitFor();
  await pressButton(page, "Save alarm");

  expect(await page.getByTestId("alarm-row").textContent()).toMatch(/^09:00/);
});

test("a swipe to the left deletes an alarm without opening it", async () => {
  const page = await openPreview({ scenario: "empty" });
  await addWeekdayAlarm(page);
  const row = page.getByTestId("alarm-row");
  await row.hover({ position: { x: 260, y: 30 } });
  const { x, y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 30, { steps: 10 });
  await page.mouse.up();
  await page.getByRole("button", { name: "Undo" }).waitFor();

  expect(
    await page.getByRole("heading", { name: "No alarms yet" }).count(),
  ).toBe(1);
});

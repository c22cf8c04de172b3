const {
  pressButton,
  runSimulator,
} = require("../../scripts/preview/pageActions");
const setUpPreview = require("./setUpPreview");

const SMALL_PHONE = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 260;
const RING_TIME = "2027-01-11T11:58:00Z";

const openPreview = setUpPreview();

async function openWithAlarm(values) {
  const page = await openPreview(
    { scenario: "empty", clock: "12", now: "2027-01-11T09:00:00Z" },
    SMALL_PHONE,
  );
  await page.evaluate(
    (alarm) => window.simulator.getApp().store.getState().saveAlarm(alarm),
    {
      time: "12:58",
      label: "Take the neighbors’ dog to the long park",
      ...values,
    },
  );
  await page.getByTestId("alarm-row").waitFor();
  return page;
}

/** A browser has no font scale, so this applies 200% with the limits of components/Text. */
function scaleText() {
  const elements = [
    ...document.querySelectorAll("[dir=auto], [dir=auto] span"),
  ].filter((element) => !element.ariaHidden);
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale =
      parseFloat(getComputedStyle(element.closest("[dir=auto]")).fontSize) >= 28
        ? 1.2
        : 2;
    return {
      fontSize: `${scale * parseFloat(fontSize)}px`,
      lineHeight: `${scale * parseFloat(lineHeight)}px`,
    };
  });
  elements.forEach((element, index) =>
    Object.assign(element.style, sizes[index]),
  );
}

function getTextRight(element) {
  const range = document.createRange();
  range.selectNodeContents(element);
  return range.getBoundingClientRect().right;
}

function isOverflowing(element) {
  return (
    element.scrollWidth > element.clientWidth ||
    element.scrollHeight > element.clientHeight
  );
}

test("above a keyboard, the sentence, the field and the button of a hard task fit together", async () => {
  const page = await openWithAlarm({ taskType: "typing", difficulty: "hard" });
  await runSimulator(page, "setTime", RING_TIME);
  const height = SMALL_PHONE.height - KEYBOARD_HEIGHT;
  await page.setViewportSize({ ...SMALL_PHONE, height });
  await page
    .getByTestId("typing-input")
    .fill(await page.getByTestId("typing-sentence").textContent());
  expect(
    (await page.getByTestId("task-card").boundingBox()).height,
  ).toBeLessThan(height);

  await pressButton(page, "Check");
  expect(await page.getByRole("heading").textContent()).toBe("+20 coins");
});

test("at 200% text, 12:58 PM and a 40-character label stay clear of the switch and the card's edge", async () => {
  const page = await openWithAlarm();
  await page.evaluate(scaleText);
  const row = page.getByTestId("alarm-row");

  expect(await row.getByText("12:58").evaluate(getTextRight)).toBeLessThan(
    (await page.getByTestId("alarm-switch").boundingBox()).x,
  );
  expect(await row.evaluate(isOverflowing)).toBe(false);
});

test("at 200% text, the digits fit their keys", async () => {
  const page = await openWithAlarm();
  await runSimulator(page, "setTime", RING_TIME);
  await page.getByTestId("keypad-0").waitFor();
  await page.evaluate(scaleText);

  expect(await page.getByTestId("keypad-0").evaluate(isOverflowing)).toBe(
    false,
  );
});

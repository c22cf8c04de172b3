const {
  pressButton,
  solveMathProblems,
} = require("../../scripts/preview/pageActions");
const setUpPreview = require("./setUpPreview");

const openPreview = setUpPreview();

test("earned coins buy a pot, and a goal grows in it onto the shelf", async () => {
  const page = await openPreview({ scenario: "empty" });
  await pressButton(page, "Add alarm");
  await pressButton(page, "Every day");
  await page.getByRole("radio", { name: "Hard +20" }).click();
  await pressButton(page, "Save alarm");
  for (let morningIndex = 0; morningIndex < 3; morningIndex += 1) {
    await pressButton(page, "Jump to next alarm");
    await solveMathProblems(page);
    await pressButton(page, "Continue");
  }
  await page.getByTestId("alarm-switch").click();

  await page.getByTestId("tab-store").click();
  await page.getByRole("radio", { name: "Pots" }).click();
  await pressButton(page, "Buy Sailor stripe");
  await pressButton(page, "Buy");

  await page.getByTestId("tab-goals").click();
  await pressButton(page, "New goal");
  await page.getByTestId("goal-title-input").fill("Read two novels");
  await page.getByRole("radio", { name: "Sailor stripe" }).click();
  await pressButton(page, "Plant goal");
  await pressButton(page, "Jump to deadline");
  await page.getByTestId("goal-row").click();
  await pressButton(page, "Mark complete · +27");
  await pressButton(page, "Continue");

  expect(
    await page.getByTestId("greenhouse-plant").getAttribute("aria-label"),
  ).toBe("Daisy in the Sailor stripe pot, shelf 1, slot 1");
  expect(await page.getByTestId("coin-balance").textContent()).toBe("37");
});

const { pressButton } = require("../../scripts/preview/pageActions");
const setUpPreview = require("./setUpPreview");

const openPreview = setUpPreview();

async function openEditorAtStation() {
  const page = await openPreview({ scenario: "empty" });
  await page.getByTestId("tab-location").click();
  await pressButton(page, "Add place");
  await page.getByTestId("location-search-input").fill("munchen hbf");
  await page.getByTestId("location-search-result").first().click();
  return page;
}

test("a ride to a searched station rings and pays", async () => {
  const page = await openEditorAtStation();
  await pressButton(page, "Save place");
  await pressButton(page, "Travel to the pin");
  await page.getByRole("heading", { name: "München Hbf" }).waitFor();
  await pressButton(page, /^Dismiss/);

  expect(await page.getByTestId("coin-balance").textContent()).toBe("5");
});

test("dragging the grid to the left moves its center east", async () => {
  const page = await openEditorAtStation();
  const map = page.getByTestId("grid-map");
  const getPinLongitude = async () =>
    Number((await map.getAttribute("aria-label")).split(", ")[1]);
  const initialLongitude = await getPinLongitude();
  await map.hover();
  const { x, y, width, height } = await map.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 120, y + height / 2, { steps: 12 });
  await page.mouse.up();
  expect(await getPinLongitude()).toBe(initialLongitude);

  await map.click();
  await page.getByLabel(`, ${initialLongitude}`).waitFor({ state: "detached" });
  expect((await getPinLongitude()) - initialLongitude).toBeGreaterThan(0.005);
});

// Usage: captureScreenshots.js [pattern]. pattern is a RegExp for the file names to capture.
const startPreviewBrowser = require("../preview/startPreviewBrowser");
const SCREEN_STATES = require("./screenStates");

const OUTPUT_DIRECTORY = "dist/screenshots";
const NOW = "2027-01-10T21:36:00Z";
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const ANIMATION_DURATION_MS = 1300;
const PARALLEL_PAGE_COUNT = 4;

function listScreenshots(pattern) {
  return Object.entries(SCREEN_STATES)
    .flatMap(([name, screenState]) =>
      VIEWPORTS.flatMap((viewport) =>
        ["light", "dark"].map((colorScheme) => ({
          ...screenState,
          fileName: `${name}-${viewport.width}-${colorScheme}.png`,
          contextOptions: { viewport, colorScheme, deviceScaleFactor: 2 },
        })),
      ),
    )
    .filter(({ fileName }) => pattern.test(fileName));
}

async function captureScreenshot(
  openPage,
  { fileName, contextOptions, prepare, ...urlParameters },
) {
  const hasSystemBars = contextOptions.viewport === VIEWPORTS[0];
  const { page, consoleMessages } = await openPage(
    {
      now: NOW,
      scenario: "typical",
      ...(hasSystemBars && { systemBars: "" }),
      ...urlParameters,
    },
    contextOptions,
  );
  try {
    await prepare?.(page);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  } catch (error) {
    console.error(`${fileName}: ${error.message}`);
    process.exitCode = 1;
  }
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}` });
  await page.close();
  return consoleMessages;
}

async function captureScreenshots() {
  const pendingScreenshots = listScreenshots(new RegExp(process.argv[2] ?? ""));
  console.log(
    `Writing ${pendingScreenshots.length} files to ${OUTPUT_DIRECTORY}`,
  );
  const { openPage, closeBrowser } = await startPreviewBrowser();
  const consoleMessages = [];

  async function runWorker() {
    while (pendingScreenshots.length > 0) {
      consoleMessages.push(
        ...(await captureScreenshot(openPage, pendingScreenshots.shift())),
      );
    }
  }

  try {
    await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, runWorker));
  } finally {
    await closeBrowser();
  }
  new Set(consoleMessages).forEach((message) =>
    console.warn(`Browser console: ${message}`),
  );
}

captureScreenshots();

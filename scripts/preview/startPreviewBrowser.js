const { existsSync } = require("node:fs");
const { once } = require("node:events");
const { createServer } = require("node:http");
const path = require("node:path");
const { chromium } = require("playwright-core");
const serveFiles = require("serve-handler");

const PREVIEW_DIRECTORY = "dist/preview";
// Generating the ten-year scenario without a JIT takes this long on a slow machine.
const LOAD_TIMEOUT_MS = 180_000;
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) =>
        CHROMIUM_NAMES.map((name) => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      "Chromium is not on PATH. Install it or set CHROMIUM_PATH.",
    );
  }
  return executablePath;
}

/** Serves dist/preview on the loopback interface, unless PREVIEW_URL names a running preview. */
module.exports = async function startPreviewBrowser(launchOptions) {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    ...launchOptions,
  });
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: PREVIEW_DIRECTORY }),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  const baseUrl =
    process.env.PREVIEW_URL ?? `http://127.0.0.1:${server.address().port}`;

  /** Resolves to the page, and to an array that collects its errors and warnings. */
  async function openPage(urlParameters, contextOptions) {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      timezoneId: "Europe/Berlin",
      ...contextOptions,
    });
    const consoleMessages = [];
    page.on("pageerror", (error) =>
      consoleMessages.push(error.stack || error.message),
    );
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) {
        consoleMessages.push(message.text());
      }
    });
    await page.goto(`${baseUrl}/?${new URLSearchParams(urlParameters)}`, {
      timeout: LOAD_TIMEOUT_MS,
    });
    await page
      .getByTestId("phone-screen")
      .getByRole("heading")
      .first()
      .waitFor();
    return { page, consoleMessages };
  }

  async function closeBrowser() {
    await browser.close();
    server.close();
  }

  return { openPage, closeBrowser };
};

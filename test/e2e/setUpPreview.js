const startPreviewBrowser = require("../../scripts/preview/startPreviewBrowser");

const DESKTOP_VIEWPORT = { width: 1200, height: 900 };

// React Native's Animated reports this in every browser; libraries request the native driver.
const LIBRARY_WARNING_PATTERN = /`useNativeDriver` is not supported/;

/**
 * Returns openPreview(urlParameters, viewport). By default the app opens beside the simulator panel.
 * A test fails if its page writes an error or warning to the console.
 */
module.exports = function setUpPreview() {
  let browser;
  let openedPage;

  beforeAll(async () => {
    browser = await startPreviewBrowser();
  });
  afterAll(() => browser.closeBrowser());
  afterEach(async () => {
    const { page, consoleMessages } = openedPage;
    await page.close();
    expect(
      consoleMessages.filter(
        (message) => !LIBRARY_WARNING_PATTERN.test(message),
      ),
    ).toEqual([]);
  });

  return async (urlParameters, viewport = DESKTOP_VIEWPORT) => {
    openedPage = await browser.openPage(urlParameters, { viewport });
    return openedPage.page;
  };
};

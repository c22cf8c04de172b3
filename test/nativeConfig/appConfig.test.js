test.each([
  [undefined, false],
  ["", false],
  ["test-key", true],
])(
  "GOOGLE_MAPS_API_KEY %j sets hasGoogleMapsApiKey to %s",
  (apiKey, expected) => {
    jest.resetModules();
    jest.replaceProperty(process, "env", {
      ...process.env,
      GOOGLE_MAPS_API_KEY: apiKey,
    });

    expect(require("../../app.config").extra.hasGoogleMapsApiKey).toBe(
      expected,
    );
  },
);

import Color from "color";

import TONES from "~/components/tones";

import { DARK_COLORS, LIGHT_COLORS } from "./colors";

const TEXT_COLORS = [
  "onSurface",
  "onSurfaceVariant",
  "primary",
  "success",
  "warning",
  "tertiary",
  "error",
];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((name) => [
    [name, "surface"],
    [name, "background"],
  ]),
  ...Object.values(TONES).map(({ contentColor, containerColor }) => [
    contentColor,
    containerColor,
  ]),
  ["onPrimary", "primary"],
  ["onError", "error"],
  ["onSurface", "outlineVariant"],
  ["onSurface", "mapBackground"],
  ["inverseOnSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
  ["onSun", "sun"],
  ["onBedside", "bedsideBackground"],
  ["onSky", "ringingGradient"],
  ["onSky", "arrivalGradient"],
  ["onSurfaceVariant", "rewardGradient"],
  ["primary", "rewardGradient"],
];

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("in the %s theme", (_, colors) => {
  test.each(COLOR_PAIRS)(
    "%s on %s has a contrast of at least 4.5",
    (foreground, background) => {
      const contrasts = [colors[background]]
        .flat()
        .map((color) => Color(color).contrast(Color(colors[foreground])));

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test("header text has a contrast of at least 4.5", () => {
    expect(
      Color(colors.headerGradient[0]).contrast(Color(colors.onSky)),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

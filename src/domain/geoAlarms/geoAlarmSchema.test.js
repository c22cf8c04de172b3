import geoAlarmSchema from "./geoAlarmSchema";

test.each([
  [20, 100],
  [524.9, 500],
  [525, 550],
  [9000, 5000],
])("a radius of %d m becomes %i m", (radiusM, expected) => {
  expect(geoAlarmSchema.validateSyncAt("radiusM", { radiusM })).toBe(expected);
});

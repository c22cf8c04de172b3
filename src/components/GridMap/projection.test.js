import { createProjection, getRoundDistanceM } from "./projection";

const SIZE = { width: 400, height: 600 };

test("a point across the antimeridian is drawn beside the center", () => {
  const { getPixel } = createProjection(
    { lat: 0, lng: 179.999, spanM: 400 },
    SIZE,
  );

  expect(getPixel({ lat: 0, lng: -179.999 }).x).toBeCloseTo(422.6, 1);
});

test("getCoordinates inverts getPixel", () => {
  const { getCoordinates, getPixel } = createProjection(
    { lat: 60, lng: 25, spanM: 5000 },
    SIZE,
  );

  expect(getPixel(getCoordinates({ x: 30, y: 500 }))).toEqual({
    x: expect.closeTo(30),
    y: expect.closeTo(500),
  });
});

test.each([
  [199, 100],
  [499, 200],
  [5000, 5000],
])("the scale bar for at most %i m is %i m", (maxDistanceM, expected) => {
  expect(getRoundDistanceM(maxDistanceM)).toBe(expected);
});

import parseCoordinates from "./parseCoordinates";

test.each([
  ["48.1402, 11.5583", 48.1402, 11.5583],
  [" (48.1402,11.5583)\n", 48.1402, 11.5583],
  ["48,1402 11,5583", 48.1402, 11.5583],
  ["48,1402; 11,5583", 48.1402, 11.5583],
  ["−33.87, 151.21", -33.87, 151.21],
  ["33.87° S, 70.65° W", -33.87, -70.65],
  ["48°30'36\"N 11°15'00\"E", 48.51, 11.25],
  ["geo:48.1402,11.5583;u=35", 48.1402, 11.5583],
  ["geo:48,11,520?z=17", 48, 11],
  ["geo:0,0?q=48.1402,11.5583(Station)", 48.1402, 11.5583],
])("%j is %d, %d", (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(lat, 6),
    lng: expect.closeTo(lng, 6),
  });
});

test.each([
  "",
  "Munich",
  "48.14",
  "48,14",
  "91.0, 11.0",
  "48.0, 181.0",
  "geo:0,0?q=Munich",
  "42 5th Avenue",
])("%j is not a coordinate pair", (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

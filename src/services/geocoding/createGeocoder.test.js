import fc from "fast-check";

import createGeocoder from "./createGeocoder";

const TORONTO = { lat: 43.65, lng: -79.38 };
const DENVER = { lat: 39.74, lng: -104.99 };

const geocoder = createGeocoder();

async function searchNames(text) {
  return (await geocoder.search(text)).map(({ name }) => name);
}

describe("results", () => {
  it("have a name, position, kind and region", async () => {
    const [place] = await geocoder.search("Munich", null);
    expect(place).toEqual({
      name: "Munich",
      lat: 48.1374,
      lng: 11.5755,
      kind: "city",
      region: "Bavaria, Germany",
    });
  });

  it("show only the country of a place without a region", async () => {
    const [place] = await geocoder.search("Fujairah Airport");
    expect(place.region).toBe("United Arab Emirates");
  });

  it("are limited to 8", async () => {
    expect(await geocoder.search("san")).toHaveLength(8);
  });

  it("list a station once, without its platforms", async () => {
    const names = await searchNames("München Hbf");
    expect(names.filter((name) => name.startsWith("München Hbf"))).toEqual([
      "München Hbf",
    ]);
  });

  it("keep distinct stations that have the same name", async () => {
    const names = await searchNames("86th Street New York");
    expect(
      names.filter((name) => name === "86th Street").length,
    ).toBeGreaterThan(1);
  });
});

describe("matching", () => {
  it.each([
    ["case and stray spaces", "  ROMA   termini ", "Roma Termini"],
    ["missing accents", "lodz", "Łódź"],
    ["an umlaut typed as two letters", "duesseldorf", "Düsseldorf"],
    ["ß typed as ss", "berlin friedrichstrasse", "Berlin Friedrichstraße"],
    ["partial words", "edin waver", "Edinburgh Waverley"],
    ["word order", "termini roma", "Roma Termini"],
    ["an abbreviation in the name", "köln hauptbahnhof", "Köln Hbf"],
    ["an abbreviation in the query", "ft worth", "Fort Worth"],
    ["generic words", "paddington railway station", "London Paddington"],
    ["an incomplete generic word", "paddington stat", "London Paddington"],
    ["an IATA code", "lhr", "London Heathrow Airport (LHR)"],
    ["an IATA code that is also a name", "man", "Manchester Airport (MAN)"],
    ["the English name of a city", "cologne hbf", "Köln Hbf"],
    ["the state of a station's city", "howrah jn west bengal", "Howrah Jn"],
    ["one unknown word", "roma termini frecciarossa", "Roma Termini"],
    ["an extra space", "berlin alexander platz", "Berlin Alexanderplatz"],
    ["a missing space", "buenosaires", "Buenos Aires"],
    ["a typo", "heathrwo", "London Heathrow Airport (LHR)"],
    ["a typo in the first letter", "vudapest", "Budapest"],
    ["Cyrillic text", "киевская", "Киевская"],
  ])("tolerates %s", async (_, text, expectedName) => {
    const [name] = await searchNames(text);
    expect(name).toBe(expectedName);
  });

  it("finds an airport whose name lacks the city", async () => {
    expect(await searchNames("paris airport")).toContainEqual(
      expect.stringContaining("(CDG)"),
    );
  });
});

describe("ranking", () => {
  it("prefers the more prominent place", async () => {
    const [place] = await geocoder.search("london");
    expect(place.region).toBe("England, United Kingdom");
  });

  it("prefers the region in the query to prominence", async () => {
    const [place] = await geocoder.search("london ontario");
    expect(place.region).toBe("Ontario, Canada");
  });

  it.each(["station", "airport"])(
    "prefers the kind %s in the query",
    async (kind) => {
      const [place] = await geocoder.search(`hamburg ${kind}`);
      expect(place.kind).toBe(kind);
    },
  );

  it.each([
    ["Toronto, Canada", TORONTO],
    ["Denver, United States", DENVER],
  ])("prefers a place near an origin in %s", async (expectedRegion, origin) => {
    const [place] = await geocoder.search("union station", origin);
    expect(place.region).toBe(expectedRegion);
  });
});

describe("unusual input", () => {
  it.each([
    ["empty text", ""],
    ["spaces", "   "],
    ["one letter", "a"],
    ["regular expression syntax", "(.*)+[\\"],
    ["emoji", "🚂🚂"],
    ["a lone surrogate", "\ud83d"],
    ["unknown words", "zzzzqx qqqqzx"],
    ["a very long word", "x".repeat(100_000)],
  ])("finds nothing for %s", async (_, text) => {
    expect(await geocoder.search(text)).toEqual([]);
  });

  it("resolves to at most 8 places for any text", async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string(), fc.string({ unit: "binary" })),
        async (text) => {
          expect((await geocoder.search(text)).length).toBeLessThanOrEqual(8);
        },
      ),
    );
  });
});

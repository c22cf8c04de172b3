const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// Captures sign, degrees, minutes and seconds, as in -48.14, N 48,14° or 48°08'24.7".
const ANGLE = String.raw`([-+NSEW]?) ?(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?['′’](?: ?(${NUMBER}) ?(?:["″”]|['′’]{2}))?)?)?`;
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?(?![EW])${ANGLE} ?([NS]?)[ ,;/]+(?![NS])${ANGLE} ?([EW]?)\)?\.?$`,
  "i",
);
// Android shares a labeled point as geo:0,0?q=lat,lng(label), and map sites use /@lat,lng.
const LINK_PATTERN =
  /^(?:geo:(?:0,0\?q=)?(?!0,0\?)|https?:.*?(?:\/@|[?&](?:q|ll)=))(-?[\d.]+), ?(-?[\d.]+)/i;

function parseAngle([sign, degrees, minutes = "0", seconds = "0", hemisphere]) {
  const parseNumber = (digits) => Number(digits.replace(",", "."));
  const magnitude =
    parseNumber(degrees) +
    parseNumber(minutes) / 60 +
    parseNumber(seconds) / 3600;
  return /[-SW]/i.test(sign + hemisphere) ? -magnitude : magnitude;
}

/** Returns { lat, lng } for typed or pasted coordinates or a map link, and null for other text. */
export default function parseCoordinates(text) {
  const normalizedText = text
    .replace(/[\s\u200e\u200f]+/g, " ")
    .replace(/[−–]/g, "-")
    .trim();
  const pairText =
    normalizedText.match(LINK_PATTERN)?.slice(1).join(" ") ?? normalizedText;
  const match = pairText.match(PAIR_PATTERN);
  // "48,14" is one number with a decimal comma rather than a pair.
  if (!match || /^-?\d+,\d+$/.test(pairText)) {
    return null;
  }
  const lat = parseAngle(match.slice(1, 6));
  const lng = parseAngle(match.slice(6));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

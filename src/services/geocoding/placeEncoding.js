// Encodings of the built place lists, chosen for their size in Hermes bytecode.

const COORDINATE_SCALE = 10_000;
const PREFIX_LENGTH_RADIX = 36;
// The 92 characters from "#" to "~": 46 final digits, then 46 digits with a continuation.
const VARINT_RADIX = 46;
const FINAL_DIGIT_CODE = 35;
const CONTINUED_DIGIT_CODE = FINAL_DIGIT_CODE + VARINT_RADIX;

/** Zigzag variable-length integer, least significant digit first. */
function encodeVarint(integer) {
  const charCodes = [];
  let value = (integer << 1) ^ (integer >> 31);
  while (value >= VARINT_RADIX) {
    charCodes.push(CONTINUED_DIGIT_CODE + (value % VARINT_RADIX));
    value = Math.floor(value / VARINT_RADIX);
  }
  return String.fromCharCode(...charCodes, FINAL_DIGIT_CODE + value);
}

/** Stores the difference of each integer from the previous one, as ASCII without spaces. */
export function encodeIntegers(integers) {
  return integers
    .map((integer, index) => encodeVarint(integer - (integers[index - 1] ?? 0)))
    .join("");
}

export function decodeIntegers(text) {
  const integers = [];
  let integer = 0;
  let value = 0;
  let multiplier = 1;
  for (let index = 0; index < text.length; index += 1) {
    const charCode = text.charCodeAt(index);
    value += ((charCode - FINAL_DIGIT_CODE) % VARINT_RADIX) * multiplier;
    multiplier *= VARINT_RADIX;
    if (charCode < CONTINUED_DIGIT_CODE) {
      integer += (value >> 1) ^ -(value & 1);
      integers.push(integer);
      value = 0;
      multiplier = 1;
    }
  }
  return integers;
}

export function encodeCoordinates(coordinates) {
  return encodeIntegers(
    coordinates.map((degrees) => Math.round(degrees * COORDINATE_SCALE)),
  );
}

/** Returns a function from index to degrees. */
export function createCoordinateReader(text) {
  const integers = decodeIntegers(text);
  return (index) => integers[index] / COORDINATE_SCALE;
}

/** Hermes stores a whole string as UTF-16 if one of its characters is not ASCII. */
export function encodeName(name) {
  return name.replace(/%|[^ -~]+/g, encodeURIComponent);
}

export function decodeName(encodedName) {
  return decodeURIComponent(encodedName);
}

function getSharedPrefixLength(term, previousTerm) {
  const maxLength = Math.min(term.length, PREFIX_LENGTH_RADIX - 1);
  let length = 0;
  while (length < maxLength && term[length] === previousTerm[length]) {
    length += 1;
  }
  return length;
}

/** Front coding: ["paris", "park"] becomes "0paris 3k". */
function encodeTerms(sortedTerms) {
  return sortedTerms
    .map((term, index) => {
      const length = getSharedPrefixLength(term, sortedTerms[index - 1] ?? "");
      return length.toString(PREFIX_LENGTH_RADIX) + term.slice(length);
    })
    .join(" ");
}

function decodeTerms(text) {
  let term = "";
  return text.split(" ").map((entry) => {
    term =
      term.slice(0, parseInt(entry[0], PREFIX_LENGTH_RADIX)) + entry.slice(1);
    return term;
  });
}

/** Inverts documents, an array of term arrays. The ID of a document is its array index. */
export function encodeTermIndex(documents) {
  const idsByTerm = new Map(
    documents.flat().map((term) => [encodeName(term), []]),
  );
  documents.forEach((terms, id) => {
    terms.forEach((term) => idsByTerm.get(encodeName(term)).push(id));
  });
  const sortedTerms = [...idsByTerm.keys()].sort();
  return {
    terms: encodeTerms(sortedTerms),
    postingLists: sortedTerms
      .map((term) => encodeIntegers(idsByTerm.get(term)))
      .join(" "),
  };
}

/** Returns parallel arrays. Terms and posting lists stay encoded until a query needs them. */
export function decodeTermIndex({ terms, postingLists }) {
  return { terms: decodeTerms(terms), postingLists: postingLists.split(" ") };
}

// Encodings of the built place lists, chosen for their size in Hermes bytecode.

const COORDINATE_SCALE = 10_000;
const RADIX = 36;

export function encodeCoordinate(degrees) {
  return Math.round(degrees * COORDINATE_SCALE);
}

export function decodeCoordinate(integer) {
  return integer / COORDINATE_SCALE;
}

/** Hermes stores a whole string as UTF-16 if one of its characters is not ASCII. */
export function encodeName(name) {
  return name.replace(/%|[^ -~]+/g, encodeURIComponent);
}

export function decodeName(encodedName) {
  return decodeURIComponent(encodedName);
}

function getSharedPrefixLength(term, previousTerm) {
  const maxLength = Math.min(term.length, RADIX - 1);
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
      return length.toString(RADIX) + term.slice(length);
    })
    .join(" ");
}

function decodeTerms(text) {
  let term = "";
  return text.split(" ").map((entry) => {
    term = term.slice(0, parseInt(entry[0], RADIX)) + entry.slice(1);
    return term;
  });
}

/** Delta coding: [10, 12, 47] becomes "a,2,z". */
function encodePostingList(sortedIds) {
  return sortedIds
    .map((id, index) => (id - (sortedIds[index - 1] ?? 0)).toString(RADIX))
    .join(",");
}

export function decodePostingList(text) {
  let id = 0;
  return text.split(",").map((delta) => {
    id += parseInt(delta, RADIX);
    return id;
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
      .map((term) => encodePostingList(idsByTerm.get(term)))
      .join(" "),
  };
}

/** Returns parallel arrays. Terms stay percent-encoded, and posting lists delta-coded. */
export function decodeTermIndex({ terms, postingLists }) {
  return { terms: decodeTerms(terms), postingLists: postingLists.split(" ") };
}

// The built indexes contain these terms: run `npm run build:places` after a change.

// Letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  ı: "i",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ə: "e",
  ς: "σ",
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join("")}]`,
  "g",
);
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['`‘’ʻʼ]/g;
// ASCII spellings of ä, ö, ü and å, reduced to the base letter like the accented forms.
const DIGRAPH_PATTERN = /[aou]e|aa/g;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b/g;
// Latin letters, digits and the other scripts of the BMP, without symbols and surrogates.
const TERM_PATTERN = /[a-z0-9\u0370-\u1fff\u3040-\ud7ff]+/g;

/** Returns the distinct terms of text, without case, accents and punctuation. */
export function tokenizeText(text) {
  const terms = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, "")
    .replace(APOSTROPHE_PATTERN, "")
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(DIGRAPH_PATTERN, (digraph) => digraph[0])
    .replace(ORDINAL_PATTERN, "$1")
    .match(TERM_PATTERN);
  return [...new Set(terms ?? [])];
}

/** Also splits at apostrophes, so that "L'Aquila" matches "laquila" and "aquila". */
export function getIndexTerms(name) {
  return tokenizeText(`${name} ${name.replace(APOSTROPHE_PATTERN, " ")}`);
}

import { tokenizeText } from "./tokenizer";

const MAX_TEXT_LENGTH = 200;
const MAX_WORD_COUNT = 8;
const MAX_WORD_LENGTH = 30;
const MIN_KIND_PREFIX_LENGTH = 3;
const MIN_INNER_PREFIX_LENGTH = 3;
const OPTIONAL_WORD_WEIGHT = 0.5;
const SINGLE_CHARACTER_PATTERN = /^[a-z0-9]$/;

/** Returns terms[index] joined to each neighbor: "alexander platz" is "Alexanderplatz". */
function getCompounds(terms, index) {
  return [
    index > 0 && terms[index - 1] + terms[index],
    index < terms.length - 1 && terms[index] + terms[index + 1],
  ].filter(Boolean);
}

/** Returns the words of text with their matching rules, or [] if it is too short to search. */
export default function parseQuery(text, vocabulary) {
  const terms = tokenizeText(text.trim().slice(0, MAX_TEXT_LENGTH))
    .slice(0, MAX_WORD_COUNT)
    .map((term) => term.slice(0, MAX_WORD_LENGTH));
  const isSingleCharacter = (term) => SINGLE_CHARACTER_PATTERN.test(term);
  const isSpecific = (term) =>
    !isSingleCharacter(term) && !vocabulary.isGeneric(term);

  if (terms.every(isSingleCharacter)) {
    return [];
  }
  const hasSpecificTerm = terms.some(isSpecific);

  return terms.map((term, index) => {
    const isLast = index === terms.length - 1;
    const isRequired = isSpecific(term) || !hasSpecificTerm;
    return {
      text: term,
      aliases: [...vocabulary.getSynonyms(term), ...getCompounds(terms, index)],
      kind:
        isLast && index > 0 && term.length >= MIN_KIND_PREFIX_LENGTH
          ? vocabulary.getKindByPrefix(term)
          : vocabulary.getKind(term),
      isRequired,
      weight: isRequired ? 1 : OPTIONAL_WORD_WEIGHT,
      allowsPrefix: isLast
        ? !isSingleCharacter(term)
        : term.length >= MIN_INNER_PREFIX_LENGTH,
      allowsTypo: isSpecific(term),
    };
  });
}

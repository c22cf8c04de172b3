import { string } from "yup";

import countCharacters from "~/lib/countCharacters";

/** Returns the schema of trimmed user text. Longer text is refused, never truncated. */
export default function createTextSchema(maxLength) {
  return string()
    .defined()
    .trim()
    .test(
      "maxLength",
      ({ value }) =>
        `Use up to ${maxLength} characters. This has ${countCharacters(value)}.`,
      (value) => countCharacters(value ?? "") <= maxLength,
    );
}

import DataFormatError from "./DataFormatError";
import { findInvalidField } from "./fieldTypes";
import { COLLECTION_TYPES, DATA_TYPE } from "./recordTypes";

/** Shared by the state, archive and backup documents. docs/storage.md says how to raise it. */
const FORMAT_VERSION = 1;

export function serializeDocument(fields) {
  return JSON.stringify({ version: FORMAT_VERSION, ...fields });
}

export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new DataFormatError("invalidJson", error.message);
  }
}

export function createInvalidFieldError(path) {
  return new DataFormatError(
    "invalidField",
    `${path} is missing or invalid`,
    path,
  );
}

export function assertSupportedVersion(version) {
  if (version > FORMAT_VERSION) {
    throw new DataFormatError(
      "newerVersion",
      `version ${version} exceeds ${FORMAT_VERSION}`,
    );
  }
  if (version !== FORMAT_VERSION) {
    throw createInvalidFieldError("version");
  }
}

export function assertValidCollection(key, records) {
  if (!Array.isArray(records)) {
    throw createInvalidFieldError(key);
  }
  records.forEach((record, index) => {
    const fieldName = findInvalidField(record, COLLECTION_TYPES[key]);
    if (fieldName) {
      throw createInvalidFieldError(`${key}[${index}].${fieldName}`);
    }
  });
}

export function assertValidData(data) {
  const fieldName = findInvalidField(data, DATA_TYPE);
  if (fieldName) {
    throw createInvalidFieldError(fieldName);
  }
  for (const key of Object.keys(COLLECTION_TYPES)) {
    assertValidCollection(key, data[key]);
  }
}

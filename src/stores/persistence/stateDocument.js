import {
  assertSupportedVersion,
  assertValidData,
  createInvalidFieldError,
  parseJson,
  serializeDocument,
} from "~/domain/dataFormat/documents";

const STATE_KEY = "state";

/** Resolves to { archiveId, data }, or to null on a fresh install. */
export async function readState(storage) {
  const text = await storage.getItem(STATE_KEY);
  if (text === null) {
    return null;
  }
  const stateDocument = parseJson(text);
  assertSupportedVersion(stateDocument?.version);
  const { archiveId, data } = stateDocument;
  if (typeof archiveId !== "string") {
    throw createInvalidFieldError("archiveId");
  }
  assertValidData(data);
  return { archiveId, data };
}

export function writeState(storage, { archiveId, data }) {
  return storage.setItem(STATE_KEY, serializeDocument({ archiveId, data }));
}

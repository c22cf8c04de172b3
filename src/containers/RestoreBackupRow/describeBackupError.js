import { MAX_BACKUP_MEGABYTES } from "~/domain/dataFormat/backup";

/** Returns the cause of a DataFormatError, or of a failed read, in the user's words. */
export default function describeBackupError({ code, path }) {
  const messages = {
    fileTooLarge: `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
    emptyFile: "This file is empty.",
    foreignFile:
      "This file isn’t an Earlybloom backup, or it is no longer saved as UTF-8 text.",
    invalidJson:
      "This file is cut off or damaged, so it is no longer valid JSON. Try another copy.",
    newerVersion:
      "This backup comes from a newer Earlybloom. Update the app to restore it.",
    invalidField: `An entry of this backup is missing or damaged: ${path}.`,
    duplicateRecord: `This backup has the same entry twice in ${path}.`,
    plantMismatch: "The plants in this backup don’t match its completed goals.",
    limitExceeded: "This backup has more alarms than Earlybloom can hold.",
    balanceMismatch: "The coins in this backup don’t add up to its balance.",
  };
  return (
    messages[code] ??
    "This file couldn’t be opened as text. Check that it’s a backup and is downloaded to your phone."
  );
}

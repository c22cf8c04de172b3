import { findById } from "~/lib/collections";

/** Returns an action that deletes a record of data[collectionKey] by ID and offers to undo it. */
export default function createUndoableDeletion(
  { get, createAction },
  { collectionKey, deleteRecord, restoreRecord, message },
) {
  const runDeletion = createAction(deleteRecord);
  const runRestoration = createAction(restoreRecord);

  return (recordId) => {
    get().reconcileWithClock();
    const record = findById(get().data[collectionKey], recordId);
    const isDeleted = runDeletion(recordId);
    if (record && isDeleted) {
      get().showNotice({ message, onUndo: () => runRestoration(record) });
    }
    return isDeleted;
  };
}

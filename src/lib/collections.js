export function findById(records, id) {
  return records.find((record) => record.id === id);
}

export function removeById(records, id) {
  return records.filter((record) => record.id !== id);
}

export function updateById(records, id, changes) {
  return records.map((record) =>
    record.id === id ? { ...record, ...changes } : record,
  );
}

/** Replaces the record with the same ID, or appends record. */
export function upsertById(records, record) {
  return findById(records, record.id)
    ? updateById(records, record.id, record)
    : [...records, record];
}

/**
 * Maps data[key] through transformRecord. Returns data itself when every record is
 * unchanged, so that a reconciliation without effect causes no write and no render.
 */
export function mapRecords(data, key, transformRecord) {
  const records = data[key].map(transformRecord);
  const hasChanged = records.some(
    (record, index) => record !== data[key][index],
  );
  return hasChanged ? { ...data, [key]: records } : data;
}

/** Returns [0, 1, ..., length - 1]. */
export function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}

export function countEnabled(records) {
  return records.filter(({ enabled }) => enabled).length;
}

export function sumBy(records, getNumber) {
  return records.reduce((sum, record) => sum + getNumber(record), 0);
}

/** Returns a copy in ascending order of getSortKey, which returns a number or a Date. */
export function sortBy(records, getSortKey) {
  return records
    .map((record) => ({ record, sortKey: Number(getSortKey(record)) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ record }) => record);
}

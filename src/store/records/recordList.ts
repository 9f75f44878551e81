import type { StoredRecord } from './types';

const indexCache = new WeakMap<StoredRecord[], Map<string, number>>();

function getIndexById(records: StoredRecord[]): Map<string, number> {
  let indexById = indexCache.get(records);
  if (!indexById) {
    indexById = new Map();
    let index = 0;
    for (const record of records) indexById.set(record.id, index++);
    indexCache.set(records, indexById);
  }
  return indexById;
}

export function findRecord(records: StoredRecord[], id: string): StoredRecord | undefined {
  const index = getIndexById(records).get(id);
  return index === undefined ? undefined : records[index];
}

/**
 * Replaces or appends one record for each of `items`. `getNext` returns undefined to leave a
 * record as it is. Returns `records` itself if nothing changed.
 */
export function updateRecords<Item extends { id: string }>(
  records: StoredRecord[],
  items: Item[],
  getNext: (item: Item, current: StoredRecord | undefined) => StoredRecord | undefined,
): StoredRecord[] {
  if (items.length === 0) return records;
  const indexById = getIndexById(records);
  let result = records;

  for (const item of items) {
    const index = indexById.get(item.id) ?? result.length;
    const next = getNext(item, result[index]);
    if (!next) continue;
    if (result === records) {
      result = records.slice();
      // The index moves to the new list, so that an update does not rebuild it.
      indexCache.delete(records);
      indexCache.set(result, indexById);
    }
    result[index] = next;
    indexById.set(item.id, index);
  }
  return result;
}

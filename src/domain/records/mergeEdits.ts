/** Compares JSON values whose objects have their keys in the same order. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Applies the fields that differ between `initial` and `edited` to `current`. A change that was
 * stored while a form was open, by this phone or another, is therefore kept.
 */
export function mergeEdits<Values extends object>(
  initial: Values,
  edited: Values,
  current: Values,
): Values {
  const merged = { ...current };
  for (const field in edited) {
    if (!isSameValue(initial[field], edited[field])) merged[field] = edited[field];
  }
  return merged;
}

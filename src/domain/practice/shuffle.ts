/** 32-bit FNV-1a, then the MurmurHash3 finalizer, so that similar texts get unrelated values. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Returns `items` in a pseudorandom order that depends only on `seed` and their count. */
export function shuffleItems<Item>(items: readonly Item[], seed: string): Item[] {
  return items
    .map((item, index) => ({ item, sortKey: hashText(`${seed}:${index}`) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

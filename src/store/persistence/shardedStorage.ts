import { array, mixed, number, object, string, type InferType } from 'yup';

import type { KeyValueStorage } from '@/services/keyValueStorage';

/** A small `header`, and lists of any length whose items are immutable. */
export interface Snapshot {
  header: object;
  lists: Record<string, unknown[]>;
}

const manifestSchema = object({
  /** Increases with each attempt to write. */
  generation: number().integer().required(),
  header: mixed<object>().required(),
  lists: array(
    object({
      name: string().required(),
      itemCount: number().integer().required(),
      /** For each shard in order, the generation that wrote it. */
      shardGenerations: mixed<number[]>(Array.isArray).required(),
    }),
  ).required(),
});

const headerSchema = manifestSchema.pick(['header']);

type Manifest = InferType<typeof manifestSchema>;

interface Shard {
  generation: number;
  items: unknown[];
}

/**
 * Stores a snapshot as shards plus one manifest that lists them. A write puts the changed shards
 * under new keys and then replaces the manifest, which is the only commit point: an interruption
 * leaves either the whole previous snapshot or the whole new one.
 */
export class ShardedStorage {
  private generation = 0;
  private committedHeader = '';
  private committedShards = new Map<string, Shard[]>();
  /** Every shard key that may exist, including those left by interrupted writes. */
  private knownShardKeys = new Set<string>();
  private readonly manifestKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly getShardLength: (listName: string) => number,
  ) {
    this.manifestKey = `${keyPrefix}manifest`;
  }

  /**
   * Resolves to undefined if nothing is stored. Rejects if any part is unreadable. `checkHeader`
   * runs before the lists are parsed, and can throw.
   */
  async read(checkHeader: (header: object) => void): Promise<Snapshot | undefined> {
    const values = new Map(await this.storage.multiGet(await this.listKeys()));
    this.knownShardKeys = new Set([...values.keys()].filter((key) => key !== this.manifestKey));
    if (!values.has(this.manifestKey)) return undefined;

    const manifestJson: unknown = JSON.parse(values.get(this.manifestKey) ?? 'null');
    checkHeader(headerSchema.validateSync(manifestJson, { strict: true }).header);
    const manifest = manifestSchema.validateSync(manifestJson, { strict: true });
    const lists: Snapshot['lists'] = {};
    for (const { name, itemCount, shardGenerations } of manifest.lists) {
      const shards = shardGenerations.map((generation, index) => ({
        generation,
        items: parseShard(values.get(this.getShardKey(name, index, generation))),
      }));
      const items = shards.flatMap((shard) => shard.items);
      if (items.length !== itemCount) {
        throw new Error(`Stored list "${name}" has ${items.length} items, expected ${itemCount}`);
      }
      lists[name] = items;
      this.committedShards.set(name, shards);
    }
    this.generation = manifest.generation;
    this.committedHeader = JSON.stringify(manifest.header);
    return { header: manifest.header, lists };
  }

  /** Call it after `read` has resolved, and never while another `write` is in progress. */
  async write({ header, lists }: Snapshot): Promise<void> {
    // A rejected manifest write may still have been applied, so a generation is never reused.
    const generation = ++this.generation;
    const manifest: Manifest = { generation, header, lists: [] };
    const shardsByList = new Map<string, Shard[]>();
    const referencedKeys = new Set<string>();
    const newEntries: [string, string][] = [];

    for (const [name, items] of Object.entries(lists)) {
      const shards = this.splitList(name, items, generation);
      shards.forEach((shard, index) => {
        const key = this.getShardKey(name, index, shard.generation);
        referencedKeys.add(key);
        if (shard.generation === generation) newEntries.push([key, JSON.stringify(shard.items)]);
      });
      shardsByList.set(name, shards);
      const shardGenerations = shards.map((shard) => shard.generation);
      manifest.lists.push({ name, itemCount: items.length, shardGenerations });
    }

    const headerJson = JSON.stringify(header);
    const obsoleteKeys = [...this.knownShardKeys].filter((key) => !referencedKeys.has(key));
    const hasChanges =
      headerJson !== this.committedHeader || newEntries.length > 0 || obsoleteKeys.length > 0;
    if (!hasChanges) return;

    for (const [key] of newEntries) this.knownShardKeys.add(key);
    // AsyncStorage throws on an empty `multiSet`.
    if (newEntries.length > 0) await this.storage.multiSet(newEntries);
    // The stored header is unknown until `setItem` resolves.
    this.committedHeader = '';
    await this.storage.setItem(this.manifestKey, JSON.stringify(manifest));
    this.committedHeader = headerJson;
    this.committedShards = shardsByList;
    await this.removeShards(obsoleteKeys);
  }

  /** Removes the manifest first, so that an interruption leaves no unreadable snapshot. */
  async erase(): Promise<void> {
    const keys = await this.listKeys();
    await this.storage.multiRemove([this.manifestKey]);
    await this.storage.multiRemove(keys);
  }

  /** Reuses each committed shard whose items are unchanged. */
  private splitList(name: string, items: unknown[], generation: number): Shard[] {
    const shardLength = this.getShardLength(name);
    const shards: Shard[] = [];
    for (let start = 0; start < items.length; start += shardLength) {
      const shardItems = items.slice(start, start + shardLength);
      const committed = this.committedShards.get(name)?.[shards.length];
      const isUnchanged = committed && haveSameItems(committed.items, shardItems);
      shards.push(isUnchanged ? committed : { generation, items: shardItems });
    }
    return shards;
  }

  private async removeShards(keys: string[]): Promise<void> {
    try {
      await this.storage.multiRemove(keys);
      for (const key of keys) this.knownShardKeys.delete(key);
    } catch {
      // The snapshot is committed. The keys stay known, so the next write removes them.
    }
  }

  private async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.keyPrefix));
  }

  private getShardKey(listName: string, index: number, generation: number): string {
    return `${this.keyPrefix}${listName}/${index}/${generation}`;
  }
}

function parseShard(json: string | null | undefined): unknown[] {
  const items: unknown = JSON.parse(json ?? 'null');
  if (!Array.isArray(items)) throw new Error('A stored shard is missing or is not an array');
  return items;
}

function haveSameItems(left: unknown[], right: unknown[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

import type { IdGenerator } from '@/services/idGenerator';

/** Gives two simulated phones different ids. */
export function createFakeIdGenerator(): IdGenerator {
  return { createId: () => crypto.randomUUID() };
}

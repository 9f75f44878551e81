import type { IdGenerator } from '@/services/idGenerator';

export function createFakeIdGenerator(): IdGenerator {
  return { createId: () => crypto.randomUUID() };
}

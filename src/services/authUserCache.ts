import { object, string, type InferType } from 'yup';

import type { KeyValueStorage } from './keyValueStorage';

const STORAGE_KEY = 'authUser';

const authUserSchema = object({
  id: string().required(),
  email: string().defined(),
  displayName: string().defined(),
});

export type AuthUser = InferType<typeof authUserSchema>;

// The cache holds no token and only shortens start-up. When it cannot be read or written, the app
// follows the Firebase SDK's state alone, so both functions ignore storage errors.

export async function readCachedUser(storage: KeyValueStorage): Promise<AuthUser | null> {
  try {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? null : authUserSchema.validateSync(JSON.parse(json));
  } catch {
    return null;
  }
}

export async function writeCachedUser(storage: KeyValueStorage, user: AuthUser | null) {
  const write = user
    ? storage.setItem(STORAGE_KEY, JSON.stringify(user))
    : storage.multiRemove([STORAGE_KEY]);
  await write.catch(() => undefined);
}

import type { AuthUser } from '@/services/auth';
import { openAccountSession } from '@/store/accountSession';
import { selectFirstPullStatus } from '@/store/sync';

import type { FakeServices } from '../fakes/createFakeServices';
import { createAccountWrites } from './createAccountWrites';
import { TEST_PASSWORD, type Records } from './testAccounts';

/** Creates the account of `user` on the fake server, with `records`. */
export function seedFakeAccount(services: FakeServices, user: AuthUser, records: Records): void {
  services.auth.addAccount(user, TEST_PASSWORD);
  const writes = createAccountWrites(user, records, services.clock.now());
  services.remoteDatabase.server.commit(user.id, writes);
}

/** Runs the app's first pull, so that the account's records are in `services.storage`. */
export async function pullAccount(services: FakeServices, userId: string): Promise<void> {
  const session = await openAccountSession(userId, services);
  await new Promise<void>((resolve) => {
    session.store.subscribe(() => {
      if (selectFirstPullStatus(session.store.getState()) === 'DONE') resolve();
    });
    session.startSync();
  });
  await session.close();
}

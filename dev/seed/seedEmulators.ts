import { deleteApp } from 'firebase/app';
import { createUserWithEmailAndPassword, inMemoryPersistence } from 'firebase/auth';

import { toLocalDate } from '@/domain/dates';
import { toAuthResult } from '@/services/authResult';
import { createFirestoreDatabase } from '@/services/remoteDatabase';

import { connectEmulators } from '../emulators';
import { createAccountWrites } from './createAccountWrites';
import {
  createTestRecords,
  TEST_ACCOUNTS,
  TEST_PASSWORD,
  type TestAccountName,
} from './testAccounts';

const BATCH_SIZE = 400;

/** Writes as the signed-in user, so the security rules check the seed data. */
async function seedAccount(name: TestAccountName): Promise<void> {
  const { email, displayName } = TEST_ACCOUNTS[name];
  const { auth, firestore } = connectEmulators('127.0.0.1', inMemoryPersistence, name);
  const authResult = await toAuthResult(createUserWithEmailAndPassword(auth, email, TEST_PASSWORD));

  if (auth.currentUser) {
    const now = new Date();
    const user = { id: auth.currentUser.uid, email, displayName };
    const writes = createAccountWrites(user, createTestRecords(name, toLocalDate(now)), now);
    const database = createFirestoreDatabase(firestore);
    for (let index = 0; index < writes.length; index += BATCH_SIZE) {
      const result = await database.write(user.id, writes.slice(index, index + BATCH_SIZE));
      if (result !== 'WRITTEN') throw new Error(`Writing the records of ${email}: ${result}`);
    }
  } else if (authResult !== 'emailInUse') {
    throw new Error(`Creating the account ${email}: ${authResult}`);
  }
  await deleteApp(auth.app);
}

/** Creates the test accounts that do not exist yet. Existing ones keep their data. */
export async function seedEmulators(): Promise<void> {
  await Promise.all((Object.keys(TEST_ACCOUNTS) as TestAccountName[]).map(seedAccount));
}

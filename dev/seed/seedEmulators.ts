import { deleteApp } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  inMemoryPersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { doc, getDoc, setLogLevel, type Firestore } from 'firebase/firestore';

import { toLocalDate } from '@/domain/dates';
import { PROFILE_ID } from '@/domain/records/profile';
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

async function seedRecords(name: TestAccountName, userId: string, firestore: Firestore) {
  const profile = await getDoc(doc(firestore, 'users', userId, 'profile', PROFILE_ID));
  if (profile.exists()) return;

  const now = new Date();
  const { email, displayName } = TEST_ACCOUNTS[name];
  const records = createTestRecords(name, toLocalDate(now));
  // Reversing puts the profile in the last batches, so the next start repeats an interrupted seed.
  const writes = createAccountWrites({ id: userId, email, displayName }, records, now).reverse();
  const database = createFirestoreDatabase(firestore);
  for (let index = 0; index < writes.length; index += BATCH_SIZE) {
    const result = await database.write(userId, writes.slice(index, index + BATCH_SIZE));
    if (result !== 'WRITTEN') throw new Error(`Writing the records of ${email}: ${result}`);
  }
}

/** Writes as the signed-in user, so the security rules check the seed data. */
async function seedAccount(name: TestAccountName): Promise<void> {
  const { email } = TEST_ACCOUNTS[name];
  const { auth, firestore } = connectEmulators('127.0.0.1', inMemoryPersistence, name);
  let result = await toAuthResult(createUserWithEmailAndPassword(auth, email, TEST_PASSWORD));
  if (result === 'emailInUse') {
    result = await toAuthResult(signInWithEmailAndPassword(auth, email, TEST_PASSWORD));
  }

  if (auth.currentUser) await seedRecords(name, auth.currentUser.uid, firestore);
  else console.warn(`The test login ${email} is not available: ${result}`);
  await deleteApp(auth.app);
}

/** Creates the test accounts. One that already has a profile keeps its data. */
export async function seedEmulators(): Promise<void> {
  // A failure rejects, so the SDK's log would only repeat it.
  setLogLevel('silent');
  await Promise.all((Object.keys(TEST_ACCOUNTS) as TestAccountName[]).map(seedAccount));
}

import { randomUUID } from 'node:crypto';

import { createFirestoreDatabase } from '@/services/remoteDatabase';

import { createTrip } from '../support/factories';
import { createVersion } from '../support/sampleRecords';
import { expectAllowed, expectDenied, setUpRulesProject, writeVersion } from './rulesEnvironment';

const project = setUpRulesProject();
let userId, owner, path;

beforeEach(() => {
  userId = randomUUID();
  owner = project.connectAsUser(userId);
  path = `users/${userId}/sync/lastBatch`;
});

test('only the owner writes the time of the last batch', async () => {
  await expectAllowed(writeVersion(owner, path, {}));
  await expectDenied(writeVersion(project.connectAsUser(randomUUID()), path, {}));
  await expectDenied(writeVersion(project.connectSignedOut(), path, {}));
});

test.each([{ role: 'admin' }, { syncedAt: new Date('2099-01-01') }])('%j is refused', (fields) =>
  expectDenied(writeVersion(owner, path, fields)),
);

test('a batch is refused if one with a later timestamp has already committed', async () => {
  await writeVersion(project.connectAsServer(), path, { syncedAt: new Date('2099-01-01') });
  const writes = [{ collectionName: 'trips', record: createVersion(createTrip()) }];

  expect(await createFirestoreDatabase(owner).write(userId, writes)).toBe('REFUSED');
});

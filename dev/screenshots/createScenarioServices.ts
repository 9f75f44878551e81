import { toLocalDate } from '@/domain/dates';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { pullAccount, seedFakeAccount } from '../seed/seedFakeAccount';
import { createTestRecords, TEST_ACCOUNTS } from '../seed/testAccounts';
import { overrideFontScale } from './overrideFontScale';
import { SCENARIO_NOW, type ScenarioStart } from './scenario';

export async function createScenarioServices(start: ScenarioStart): Promise<FakeServices> {
  const { account = 'traveller', now = SCENARIO_NOW } = start;
  const services = createFakeServices();
  services.clock.freeze();
  services.clock.setNow(now);

  const { email, displayName } = TEST_ACCOUNTS[account];
  const user = { id: account, email, displayName };
  seedFakeAccount(services, user, createTestRecords(account, toLocalDate(services.clock.now())));
  if (start.records) seedFakeAccount(services, user, start.records);
  if (!start.isSignedOut) {
    if (!start.isFirstPullPending) await pullAccount(services, user.id);
    services.auth.setUser(user);
  }

  overrideFontScale(start.fontScale ?? 1);
  services.location.mode = start.locationMode ?? 'granted';
  services.network.setOnline(!start.isOffline);
  services.remoteDatabase.setMode(start.remoteMode ?? 'CONNECTED');
  services.storage.shouldFailReads = start.storageFailure === 'read';
  services.storage.shouldFailWrites = start.storageFailure === 'write';
  return services;
}

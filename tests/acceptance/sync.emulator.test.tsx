import { randomUUID } from 'node:crypto';

import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { selectCrossings, selectTrips } from '@/store/records/selectors';

import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createAccountWrites } from '../../dev/seed/createAccountWrites';
import { closeEmulatorServices, createEmulatorServices } from '../support/createEmulatorServices';
import { createProfile } from '../support/factories';
import { closePhones, openPhone, openSyncingPhone } from '../support/phone';
import { EMULATOR_TIMEOUT_MS } from '../support/waitUntil';

const WAIT_OPTIONS = { timeout: EMULATOR_TIMEOUT_MS };

afterAll(async () => {
  await closePhones();
  await closeEmulatorServices();
});

async function createAccount(services, credentials) {
  await services.auth.createAccount(credentials);
  const user = await new Promise((resolve) => services.auth.subscribe(resolve));
  const writes = createAccountWrites(user, { profile: [createProfile()] }, new Date());
  await services.remoteDatabase.write(user.id, writes);
  return user.id;
}

async function readStoredCrossings(userId, storage) {
  const phone = await openPhone({ userId, storage: createMemoryStorage(storage.values) });
  return phone.select(selectCrossings);
}

test('check 9: an exit logged in airplane mode syncs and appears on a second phone', async () => {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'long-enough-password' };
  const services = createEmulatorServices();
  const userId = await createAccount(services, credentials);
  const secondServices = createEmulatorServices();
  await secondServices.auth.signIn(credentials);
  const secondPhone = await openSyncingPhone({ userId, ...secondServices });
  render(<App services={services} />);
  await screen.findByText('Synced', {}, WAIT_OPTIONS);

  act(() => services.network.setOnline(false));
  await userEvent.press(screen.getByRole('button', { name: 'USA Entry' }));

  await screen.findByText(/^USA entry saved/, {}, WAIT_OPTIONS);
  expect(screen.getByText('Offline · 2 to sync')).toBeOnTheScreen();
  expect(await readStoredCrossings(userId, services.storage)).toMatchObject([
    { syncState: 'PENDING' },
  ]);
  expect(secondPhone.select(selectCrossings)).toEqual([]);

  act(() => services.network.setOnline(true));

  await screen.findByText('Synced', {}, WAIT_OPTIONS);
  await waitFor(async () => {
    const crossings = await readStoredCrossings(userId, services.storage);
    expect(crossings).toMatchObject([{ direction: 'EXIT_CANADA', syncState: 'SYNCED' }]);
    expect(secondPhone.select(selectCrossings)).toEqual(crossings);
    expect(secondPhone.select(selectTrips)).toMatchObject([{ returnAt: null }]);
  }, WAIT_OPTIONS);

  await secondPhone.session.close();
  screen.unmount();
  render(<App services={secondServices} />);
  expect(await screen.findByText(/^Outside since/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

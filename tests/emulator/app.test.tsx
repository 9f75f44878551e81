import { randomUUID } from 'node:crypto';

import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createAccountWrites } from '../../dev/seed/createAccountWrites';
import { closeEmulatorServices, createEmulatorServices } from '../support/createEmulatorServices';
import { createProfile, createTrip } from '../support/factories';
import { EMULATOR_TIMEOUT_MS } from '../support/waitUntil';

afterAll(closeEmulatorServices);

test('a new phone opens Home with the records that the server holds', async () => {
  const services = createEmulatorServices();
  await services.auth.createAccount({ email: `${randomUUID()}@example.com`, password: 'password' });
  const user = await new Promise((resolve) => services.auth.subscribe(resolve));
  const records = { profile: [createProfile()], trips: [createTrip({ returnAt: null })] };
  await services.remoteDatabase.write(user.id, createAccountWrites(user, records, new Date()));

  render(<App services={services} />);

  expect(
    await screen.findByText('Canada Return', {}, { timeout: EMULATOR_TIMEOUT_MS }),
  ).toBeOnTheScreen();
});

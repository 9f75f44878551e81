import { screen } from '@testing-library/react-native';

import { createProfile, createTrip } from './factories';
import { advanceTime, renderApp } from './renderApp';

test('starts with the records on the phone, so they show without a connection', async () => {
  await renderApp({
    records: { profile: [createProfile()], trips: [createTrip({ returnAt: null })] },
    beforeStart: (services) => services.network.setOnline(false),
  });

  expect(screen.getByRole('button', { name: /Canada Return/ })).toBeOnTheScreen();
});

test('starts on Welcome when signed out', async () => {
  await renderApp({ signedIn: false });

  expect(screen.getByText('Sign in or create account')).toBeOnTheScreen();
});

test('advanceTime moves the clock and the timers together', async () => {
  const { services, user } = await renderApp();
  services.location.mode = 'never';

  await user.press(screen.getByRole('button', { name: /USA Entry/ }));
  await advanceTime(15_000);

  expect(screen.getByText(/Saved without location/)).toBeOnTheScreen();
  expect(services.clock.now().toISOString()).toMatch('2024-03-01T14:41:15');
});

test('restart keeps the stored records', async () => {
  const { services, user, restart } = await renderApp();
  services.remoteDatabase.setMode('UNRESPONSIVE');
  await user.press(screen.getByRole('button', { name: /USA Entry/ }));

  await restart();

  expect(screen.getByRole('button', { name: /Canada Return/ })).toBeOnTheScreen();
});

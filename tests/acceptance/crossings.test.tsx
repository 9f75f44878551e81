import { screen } from '@testing-library/react-native';

import { createProfile, createTrip } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressButton } from '../support/steps';

test('check 2: USA Entry opens a trip, changes the button and confirms the save', async () => {
  const { getServerRecords } = await renderApp();

  await pressButton('USA Entry');

  expect(screen.getByText('USA entry saved at 9:41 a.m.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Canada Return' })).toBeOnTheScreen();
  await advanceTime(1000);
  expect(getServerRecords('trips')).toMatchObject([
    { departureAt: '2024-03-01T09:41:00-05:00', returnAt: null, method: 'TAP' },
  ]);
});

test('check 3: two taps within 5 seconds save exactly one return', async () => {
  const openTrip = createTrip({ departureAt: '2024-02-27T08:00:00-05:00', returnAt: null });
  const { user, getServerRecords } = await renderApp({
    records: { profile: [createProfile()], trips: [openTrip] },
  });
  const button = screen.getByRole('button', { name: 'Canada Return' });

  await user.press(button);
  await advanceTime(4000);
  await user.press(button);
  await advanceTime(1000);

  expect(getServerRecords('crossings')).toMatchObject([{ direction: 'ENTER_CANADA' }]);
  expect(getServerRecords('trips')).toMatchObject([{ returnAt: '2024-03-01T09:41:00-05:00' }]);
});

test('check 4: with location denied, the crossing is saved without coordinates', async () => {
  const { services, getServerRecords } = await renderApp();
  services.location.mode = 'denied';

  await pressButton('USA Entry');
  await advanceTime(1000);

  expect(screen.getByText('Saved without location')).toBeOnTheScreen();
  expect(getServerRecords('crossings')).toMatchObject([
    { latitude: null, longitude: null, locationSource: 'NONE' },
  ]);
});

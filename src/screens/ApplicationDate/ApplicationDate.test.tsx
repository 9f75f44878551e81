import { screen } from '@testing-library/react-native';

import { createPlan, createProfile } from '../../../tests/support/factories';
import { renderApp } from '../../../tests/support/renderApp';
import { fillField, openTab, pressButton } from '../../../tests/support/steps';

/** With the plan's 30 absent days, the total reaches 1,095 on Mar 30, 2025. */
async function enterApplicationDate(date) {
  const profile = createProfile({ prStartDate: '2022-03-01' });
  await renderApp({ records: { profile: [profile], plannedTrips: [createPlan()] } });
  await openTab('Simulator');
  await pressButton(/I want to apply on this date/);
  await fillField('I want to apply on', date);
}

test('it shows the total on the date, with plans', async () => {
  await enterApplicationDate('2025-04-19');

  expect(screen.getByText('1,115')).toBeOnTheScreen();
  expect(screen.getByText('Estimate only — verify with official sources.')).toBeOnTheScreen();
});

test('it shows the longest trip from the chosen start', async () => {
  await enterApplicationDate('2025-04-19');

  await fillField('Leaving on', '2024-10-01');

  expect(screen.getByText('Up to 20 days absent')).toBeOnTheScreen();
  expect(screen.getByText(/Leave on Oct 1, 2024 and be back by Oct 22, 2024/)).toBeOnTheScreen();
});

test('it says how much of the longest trip is already planned', async () => {
  await enterApplicationDate('2025-04-19');

  await fillField('Leaving on', '2024-06-25');

  expect(screen.getByText('Up to 50 days absent')).toBeOnTheScreen();
  expect(screen.getByText(/includes 30 days that you already plan/)).toBeOnTheScreen();
});

test('a trip that starts after the total is safe has no limit', async () => {
  await enterApplicationDate('2025-04-19');

  await fillField('Leaving on', '2025-04-10');

  expect(screen.getByText('No limit before this date')).toBeOnTheScreen();
});

test('a date that is too early offers the earliest date, which has no day to spare', async () => {
  await enterApplicationDate('2025-01-01');
  expect(screen.getByText('Not enough days on this date')).toBeOnTheScreen();

  await pressButton('Earliest date: Mar 30, 2025');

  expect(screen.getByText('One night away at most')).toBeOnTheScreen();
});

test('a past application date is refused', async () => {
  await enterApplicationDate('2024-02-29');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose today or a later date.');
});

test('a trip that starts after the application date is refused', async () => {
  await enterApplicationDate('2025-04-19');

  await fillField('Leaving on', '2025-04-20');

  expect(screen.getByRole('alert')).toHaveTextContent('This is after the day you want to apply.');
});

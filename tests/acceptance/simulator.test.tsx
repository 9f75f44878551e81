import { screen } from '@testing-library/react-native';

import { createProfile, createTrip } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { expectEligibleDays, fillField, openTab, pressButton } from '../support/steps';

test('check 8: a 30-day plan moves the date 30 days later and leaves the history unchanged', async () => {
  const profile = createProfile({ prStartDate: '2022-03-01' });
  const { getServerRecords } = await renderApp({
    records: { profile: [profile], trips: [createTrip()] },
  });
  const recordedTrips = getServerRecords('trips');
  await openTab('Simulator');
  expect(screen.getAllByText('Mar 3, 2025')).toHaveLength(2);

  await pressButton('Plan a trip');
  await fillField('Start date', '2024-07-01');
  await fillField('End date', '2024-08-01');
  await pressButton('Save');
  await advanceTime(5000);

  expect(screen.getByText('Mar 3, 2025')).toBeOnTheScreen();
  expect(screen.getByText('Apr 2, 2025')).toBeOnTheScreen();
  expect(screen.getByText('30 days later')).toBeOnTheScreen();
  expect(getServerRecords('plannedTrips')).toHaveLength(1);
  expect(getServerRecords('trips')).toEqual(recordedTrips);
  await openTab('Home');
  expectEligibleDays('728');
  expect(screen.getByText('Mar 3, 2025')).toBeOnTheScreen();
});

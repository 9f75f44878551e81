import { screen } from '@testing-library/react-native';

import { createPlan, createProfile, createTrip } from '../../../tests/support/factories';
import { renderApp } from '../../../tests/support/renderApp';
import { openTab, pressButton } from '../../../tests/support/steps';

const TRIP = createTrip({
  departureAt: '2024-03-04T09:00:00-05:00',
  returnAt: '2024-03-08T18:00:00-05:00',
});
const PLAN = createPlan({ startDate: '2024-03-25', endDate: '2024-03-28' });

async function openCalendar(trips = [TRIP]) {
  await renderApp({
    now: '2024-03-15T09:41:00-04:00',
    records: { profile: [createProfile()], trips, plannedTrips: [PLAN] },
  });
  await openTab('Trips');
  await openTab('Calendar');
}

test('each day names its kind', async () => {
  await openCalendar();

  expect(screen.getByLabelText('Monday, March 4, 2024: Travel day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday, March 5, 2024: Absent')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today, Friday, March 15, 2024: In Canada')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday, March 26, 2024: Planned')).toBeOnTheScreen();
  expect(screen.getByText('Estimate only — verify with official sources.')).toBeOnTheScreen();
});

test('an absent day opens its trip', async () => {
  await openCalendar();

  await pressButton(/March 5, 2024/);

  expect(screen.getByLabelText('Departure date')).toHaveDisplayValue('2024-03-04');
});

test('a planned day opens its plan', async () => {
  await openCalendar();

  await pressButton(/March 26, 2024/);

  expect(screen.getByLabelText('Start date')).toHaveDisplayValue('2024-03-25');
});

test('a day with two trips asks which one to open', async () => {
  const nextTrip = createTrip({
    departureAt: '2024-03-08T20:00:00-05:00',
    returnAt: '2024-03-09T08:00:00-05:00',
  });
  await openCalendar([TRIP, nextTrip]);

  await pressButton(/March 8, 2024/);
  await pressButton(/Mar 8 – 9, 2024/);

  expect(screen.getByLabelText('Return date')).toHaveDisplayValue('2024-03-09');
});

test('the arrows move by a month and by a year', async () => {
  await openCalendar();

  await pressButton('Previous year');
  await pressButton('Next month');

  expect(screen.getByRole('heading', { name: 'April 2023' })).toBeOnTheScreen();
});

test('one button returns to the current month', async () => {
  await openCalendar();
  await pressButton('Next year');

  await pressButton('Back to this month');

  expect(screen.getByRole('heading', { name: 'March 2024' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import {
  createPlan,
  createProfile,
  createTrip,
  createUser,
} from '../../../tests/support/factories';
import { advanceTime, renderApp } from '../../../tests/support/renderApp';
import { fillField, openTab, pressButton } from '../../../tests/support/steps';

/** Reaches 1,095 days on Feb 28, 2025 without trips. */
const PROFILE = createProfile({ prStartDate: '2022-03-01' });
const OPEN_TRIP = createTrip({ departureAt: '2024-02-29T09:00:00-05:00', returnAt: null });
const EXPECTED_RETURN = 'Expected return from this trip';

async function openSimulator(records = {}) {
  const app = await renderApp({ records: { profile: [PROFILE], ...records } });
  await openTab('Simulator');
  return app;
}

test('without plans, it shows the empty list and the disclaimer', async () => {
  await openSimulator();

  expect(screen.getByText('No trips planned')).toBeOnTheScreen();
  expect(screen.getByText('Estimate only — verify with official sources.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(EXPECTED_RETURN)).toBeNull();
});

test('the chart’s text alternative gives both dates', async () => {
  await openSimulator({ plannedTrips: [createPlan()] });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    /Today you have 731 days. Without plans, you reach 1,095 on Feb 28, 2025. With plans, you reach 1,095 on Mar 30, 2025/,
  );
});

test('a plan of several years makes the date unreachable', async () => {
  await openSimulator({ plannedTrips: [createPlan({ endDate: '2029-07-01' })] });

  expect(screen.getByText('Not reachable within 6 years')).toBeOnTheScreen();
});

test('it says when a plan takes the total back under 1,095 and when it recovers', async () => {
  await openSimulator({
    profile: [createProfile({ prStartDate: '2015-01-01' })],
    trips: [
      createTrip({
        departureAt: '2021-01-01T12:00:00-05:00',
        returnAt: '2022-12-31T12:00:00-05:00',
      }),
    ],
    plannedTrips: [createPlan()],
  });

  expect(screen.getByText('Your plans take you back under 1,095')).toBeOnTheScreen();
  expect(
    screen.getByText(
      'Your total is short from Jul 7, 2024, falls as low as 1,068 and recovers on Jan 29, 2026.',
    ),
  ).toBeOnTheScreen();
});

describe('the expected return', () => {
  test('delays the date and survives a restart', async () => {
    const { restart } = await openSimulator({ trips: [OPEN_TRIP] });

    await fillField(EXPECTED_RETURN, '2024-03-11');
    await restart();
    await openTab('Simulator');

    expect(screen.getAllByText('Mar 10, 2025')).toHaveLength(2);
    expect(screen.getByText('if you return on Mar 11, 2024')).toBeOnTheScreen();
  });

  test('refuses a past date', async () => {
    await openSimulator({ trips: [OPEN_TRIP] });

    await fillField(EXPECTED_RETURN, '2024-02-29');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or a later date.');
    expect(screen.getByText('if you return today')).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    const expectedReturn = { tripId: OPEN_TRIP.id, date: '2024-03-11' };
    await openSimulator({ trips: [OPEN_TRIP], user: [createUser({ expectedReturn })] });

    await fillField(EXPECTED_RETURN, '');

    expect(screen.getAllByText('Feb 28, 2025')).toHaveLength(2);
  });

  test('of an earlier trip does not apply to the open one', async () => {
    const expectedReturn = { tripId: 'earlier-trip', date: '2024-03-11' };

    await openSimulator({ trips: [OPEN_TRIP], user: [createUser({ expectedReturn })] });

    expect(screen.getAllByText('Feb 28, 2025')).toHaveLength(2);
  });
});

describe('a plan whose start date has passed', () => {
  const endedPlan = createPlan({ startDate: '2024-02-10', endDate: '2024-02-20', label: 'Ski' });
  const ongoingPlan = createPlan({ startDate: '2024-02-29', endDate: '2024-03-11' });

  test('is replaced by the trip that is recorded from it', async () => {
    const { getServerRecords } = await openSimulator({ plannedTrips: [endedPlan] });

    await pressButton('Record as a trip');
    await pressButton('Save');
    await advanceTime(5000);

    expect(getServerRecords('plannedTrips')).toEqual([]);
    expect(getServerRecords('trips')).toMatchObject([
      {
        departureAt: '2024-02-10T12:00:00-05:00',
        returnAt: '2024-02-20T12:00:00-05:00',
        note: 'Ski',
      },
    ]);
  });

  test('stays if the trip is not saved', async () => {
    await openSimulator({ plannedTrips: [endedPlan] });

    await pressButton('Record as a trip');
    await pressButton('Back');

    expect(screen.getByText(/Feb 10 – 20, 2024 is no longer counted/)).toBeOnTheScreen();
  });

  test('becomes an open trip with an expected return while it is under way', async () => {
    await openSimulator({ plannedTrips: [ongoingPlan] });

    await pressButton('Record as a trip');
    await pressButton('Save');

    expect(screen.getByLabelText(EXPECTED_RETURN)).toHaveDisplayValue('2024-03-11');
  });

  test('can supply the expected return of the open trip', async () => {
    await openSimulator({ trips: [OPEN_TRIP], plannedTrips: [ongoingPlan] });

    await pressButton('Use Mar 11 as my return');

    expect(screen.getByLabelText(EXPECTED_RETURN)).toHaveDisplayValue('2024-03-11');
    expect(screen.queryByText(/no longer counted/)).toBeNull();
  });

  test('can be deleted', async () => {
    await openSimulator({ plannedTrips: [endedPlan] });

    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.queryByText(/no longer counted/)).toBeNull();
  });
});

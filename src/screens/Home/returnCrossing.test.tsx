import { screen } from '@testing-library/react-native';

import { createCrossing, createProfile, createTrip } from '../../../tests/support/factories';
import {
  commitFromOtherPhone,
  goOffline,
  goOnlineAndSync,
} from '../../../tests/support/otherPhone';
import { advanceTime, renderApp } from '../../../tests/support/renderApp';
import { expectEligibleDays, fillField, pressButton } from '../../../tests/support/steps';

const OPEN_TRIP = createTrip({ departureAt: '2024-02-20T08:00:00-05:00', returnAt: null });
const RETURN_AT = '2024-02-23T18:00:00-05:00';
const CLOSED_TRIP = { ...OPEN_TRIP, returnAt: RETURN_AT };

const createReturn = (occurredAt) =>
  createCrossing({ tripId: OPEN_TRIP.id, direction: 'ENTER_CANADA', occurredAt });

const renderTrip = (trip, crossings) =>
  renderApp({ records: { profile: [createProfile()], trips: [trip], crossings } });

test('a note from an offline phone does not reopen a trip that another phone closed', async () => {
  const { services } = await renderTrip(OPEN_TRIP, []);
  goOffline(services);
  await commitFromOtherPhone(services, 'trips', CLOSED_TRIP);
  await commitFromOtherPhone(services, 'crossings', createReturn(RETURN_AT));
  await pressButton('Already back, or tapped late?');
  await fillField('Note (optional)', 'Buffalo');
  await pressButton('Save');

  await goOnlineAndSync(services);

  expect(screen.getByRole('button', { name: 'USA Entry' })).toBeOnTheScreen();
  expectEligibleDays('1,094');
});

describe('a trip that is stored as open with a return crossing', () => {
  test('keeps that return when it is edited', async () => {
    const { getServerRecords } = await renderTrip(OPEN_TRIP, [createReturn(RETURN_AT)]);
    await pressButton(/^Last trip/);
    await fillField('Note (optional)', 'Buffalo');
    await pressButton('Save');
    await advanceTime(1000);
    expect(getServerRecords('trips')).toMatchObject([{ returnAt: RETURN_AT, note: 'Buffalo' }]);
    expect(getServerRecords('crossings')).toMatchObject([{ occurredAt: RETURN_AT }]);
  });

  test('ends at the later of two returns', async () => {
    const laterReturn = createReturn('2024-02-25T18:00:00-05:00');
    await renderTrip(OPEN_TRIP, [laterReturn, createReturn(RETURN_AT)]);
    expectEligibleDays('1,092');
  });
});

test.each([
  ['trips', 'crossings'],
  ['crossings', 'trips'],
])('another phone’s Undo reopens the trip when %s are pulled before %s', async (first, second) => {
  const crossing = createReturn(RETURN_AT);
  const { services, getServerRecords } = await renderTrip(CLOSED_TRIP, [crossing]);
  const undoRecords = { trips: OPEN_TRIP, crossings: { id: crossing.id, deleted: true } };

  await commitFromOtherPhone(services, first, undoRecords[first]);
  await commitFromOtherPhone(services, second, undoRecords[second]);

  expectEligibleDays('1,087');
  expect(getServerRecords('trips')).toMatchObject([{ returnAt: null }]);
});

import { createCrossing, createTrip } from '../../../tests/support/factories';
import { closePhones, openPhone } from '../../../tests/support/phone';
import { selectRecordById, selectTrips } from './selectors';

const NOW = '2024-03-01T12:00:00Z';
const trip = createTrip({ note: 'Dentist in Buffalo' });
let phone;

beforeEach(async () => {
  phone = await openPhone();
  phone.clock.freeze();
  phone.clock.setNow(NOW);
});
afterEach(closePhones);

test('a record is in the state as PENDING before the write resolves', () => {
  void phone.saveTrips(trip);

  expect(phone.select(selectTrips)).toEqual([
    { ...trip, updatedAt: Date.parse(NOW), deleted: false, syncState: 'PENDING' },
  ]);
});

test('changes to several collections are applied in one update', () => {
  const { store } = phone.session;
  const states = new Set();
  store.subscribe(() => states.add(store.getState().records));

  void phone.save({ upsert: { trips: [trip], crossings: [createCrossing()] } });

  expect(states.size).toBe(1);
});

test('an edit is later than the version it edits when the clock is slow', async () => {
  await phone.saveTrips(trip);
  phone.clock.setNow('2020-01-01T00:00:00Z');

  await phone.saveTrips({ ...trip, note: 'Edited' });

  expect(phone.select(selectTrips)[0].updatedAt).toBe(Date.parse(NOW) + 1);
});

test('metadata and unknown fields of the input are dropped', async () => {
  await phone.saveTrips({ ...trip, updatedAt: 5, syncState: 'SYNCED', role: 'admin' });

  expect(phone.select(selectTrips)).toEqual([
    { ...trip, updatedAt: Date.parse(NOW), deleted: false, syncState: 'PENDING' },
  ]);
});

test('a removal leaves a tombstone without personal fields', async () => {
  await phone.saveTrips(trip);

  await phone.save({ remove: { trips: [trip.id] } });

  expect(phone.getRecords('trips')).toEqual([
    { id: trip.id, updatedAt: Date.parse(NOW) + 1, deleted: true, syncState: 'PENDING' },
  ]);
});

test('an upsert of a deleted id stays deleted', async () => {
  await phone.saveTrips(trip);
  await phone.save({ remove: { trips: [trip.id] } });

  await phone.saveTrips(trip);

  expect(phone.select(selectTrips)).toEqual([]);
});

test('an id that occurs twice in one save gives one record', async () => {
  await phone.saveTrips(trip, { ...trip, note: 'Second' });

  expect(phone.select(selectTrips)).toMatchObject([{ note: 'Second' }]);
});

test('a lookup in an earlier state does not see later records', async () => {
  await phone.saveTrips(createTrip());
  const earlierState = phone.session.store.getState();

  await phone.saveTrips(trip);

  expect(selectRecordById(earlierState, 'trips', trip.id)).toBeUndefined();
  expect(phone.select((state) => selectRecordById(state, 'trips', trip.id))).toMatchObject(trip);
});

test('selectTrips keeps its result when another collection changes', async () => {
  await phone.saveTrips(trip);
  const trips = phone.select(selectTrips);

  await phone.save({ upsert: { crossings: [createCrossing()] } });

  expect(phone.select(selectTrips)).toBe(trips);
});

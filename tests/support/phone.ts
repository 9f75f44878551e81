import { openAccountSession } from '@/store/accountSession';
import { saveRecords } from '@/store/records/saveRecords';
import { selectFirstPullStatus, selectSyncStatus } from '@/store/sync';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';

export const USER_ID = 'user-1';

const openSessions = [];

/** Opens an account session without screens. `overrides` replace services. Sync is not started. */
export async function openPhone({ userId = USER_ID, ...overrides } = {}) {
  const services = { ...createFakeServices(), ...overrides };
  const session = await openAccountSession(userId, services);
  openSessions.push(session);
  const { dispatch, getState } = session.store;

  return {
    ...services,
    services,
    userId,
    session,
    dispatch,
    select: (selector) => selector(getState()),
    save: (changes) => dispatch(saveRecords(changes)),
    saveTrips: (...trips) => dispatch(saveRecords({ upsert: { trips } })),
    /** Includes tombstones. */
    getRecords: (collectionName) => getState().records[collectionName],
    getSyncStatus: () => selectSyncStatus(getState()),
    getFirstPullStatus: () => selectFirstPullStatus(getState()),
  };
}

export async function openSyncingPhone(options) {
  const phone = await openPhone(options);
  phone.session.startSync();
  return phone;
}

/** Simulates a killed process: the new session reads only what is stored at this moment. */
export function restartPhone(phone, overrides = {}) {
  phone.session.stopSync();
  const storage = createMemoryStorage(phone.storage.values);
  return openPhone({ userId: phone.userId, ...phone.services, storage, ...overrides });
}

export async function closePhones() {
  await Promise.all(openSessions.splice(0).map((session) => session.close()));
}

import { act } from '@testing-library/react-native';

import { advanceTime, TEST_USER } from './renderApp';

/** Stores a version on the server as another phone does, and lets the app pull it if online. */
export async function commitFromOtherPhone(services, collectionName, record) {
  await advanceTime(1000);
  const version = { deleted: false, ...record, updatedAt: services.clock.now().getTime() };
  services.remoteDatabase.server.commit(TEST_USER.id, [{ collectionName, record: version }]);
  await advanceTime(1000);
}

/** Makes the app offline and stops its pulls, so that its records become stale. */
export function goOffline({ network }) {
  act(() => network.setOnline(false));
}

export async function goOnlineAndSync({ network }) {
  act(() => network.setOnline(true));
  await advanceTime(5000);
}

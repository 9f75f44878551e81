import { act, render, userEvent } from '@testing-library/react-native';

import { App } from '@/App';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { pullAccount, seedFakeAccount } from '../../dev/seed/seedFakeAccount';
import { createProfile } from './factories';

export const TEST_USER = { id: 'test-user', email: 'alex@example.com', displayName: 'Alex' };

/** Advances the timers and the app's clock together, and renders the result. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function mountApp(services) {
  const view = render(<App services={services} />);
  await advanceTime(0);
  return view;
}

/**
 * Renders the real app on fakes. `records` are on the server and on the phone, as after a sync.
 * `services` replaces fakes, and `beforeStart(services)` changes them just before the app starts.
 */
export async function renderApp({
  now = '2024-03-01T09:41:00-05:00',
  records = { profile: [createProfile()] },
  signedIn = true,
  services: overrides = {},
  beforeStart = undefined,
} = {}) {
  const fakes = createFakeServices();
  const services = { ...fakes, ...overrides };
  services.clock.setNow(now);

  // Seeding needs a working network and server, whatever the overrides do.
  const seedServices = { ...fakes, clock: services.clock, storage: services.storage };
  seedFakeAccount(seedServices, TEST_USER, records);
  if (signedIn) {
    await pullAccount(seedServices, TEST_USER.id);
    fakes.auth.setUser(TEST_USER);
  }

  await beforeStart?.(services);
  let view = await mountApp(services);

  return {
    services,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),

    /** Returns the records of a collection that the server holds, without tombstones. */
    getServerRecords: (collectionName) =>
      services.remoteDatabase.server
        .getRecords(TEST_USER.id, collectionName)
        .filter((record) => !record.deleted),

    /** Unmounts the app and starts it again on the same services. */
    async restart() {
      view.unmount();
      view = await mountApp(services);
    },
  };
}

import { screen } from '@testing-library/react-native';

import { FAKE_FIX, LATE_FIX_DELAY_MS } from '../../../dev/fakes/fakeLocation';
import { createCrossing, createProfile, createTrip } from '../../../tests/support/factories';
import { advanceTime, renderApp } from '../../../tests/support/renderApp';
import { openTab, pressButton } from '../../../tests/support/steps';

const queryButton = (name) => screen.queryByRole('button', { name });

const renderOffline = () => renderApp({ beforeStart: ({ network }) => network.setOnline(false) });

function renderOutsideCanada(...departures) {
  const trips = departures.map((departureAt) => createTrip({ departureAt, returnAt: null }));
  return renderApp({ records: { profile: [createProfile()], trips } });
}

describe('a tap', () => {
  test('plays a haptic', async () => {
    const { services } = await renderApp();
    await pressButton('USA Entry');
    expect(services.haptics.playedEffects).toEqual(['success']);
  });

  test('gives the trip the profile’s default reason', async () => {
    const profile = createProfile({ defaultReason: 'TRANSPORTATION_JOB' });
    const { getServerRecords } = await renderApp({ records: { profile: [profile] } });
    await pressButton('USA Entry');
    await advanceTime(1000);
    expect(getServerRecords('trips')).toMatchObject([{ reason: 'TRANSPORTATION_JOB' }]);
  });

  test('closes both trips when two phones each opened one', async () => {
    await renderOutsideCanada('2024-02-20T08:00:00-05:00', '2024-02-21T08:00:00-05:00');
    await pressButton('Canada Return');
    expect(screen.getByText('In Canada')).toBeOnTheScreen();
  });

  test('out and back, offline, leaves both crossings after a restart', async () => {
    const { restart } = await renderOffline();
    await pressButton('USA Entry');
    await advanceTime(120_000);
    await pressButton('Canada Return');

    await restart();
    await openTab('Trips');

    expect(screen.getByText('Left Mar 1, 9:41 a.m.')).toBeOnTheScreen();
    expect(screen.getByText('Back Mar 1, 9:43 a.m.')).toBeOnTheScreen();
  });
});

describe('the location', () => {
  async function tapWithLocationMode(mode) {
    const app = await renderApp();
    app.services.location.mode = mode;
    await pressButton('USA Entry');
    return app;
  }

  test('is attached when it arrives late, and the crossing keeps the tap’s time', async () => {
    const { getServerRecords } = await tapWithLocationMode('late');
    await advanceTime(LATE_FIX_DELAY_MS + 1000);
    expect(getServerRecords('crossings')).toMatchObject([
      { ...FAKE_FIX, locationSource: 'GPS', occurredAt: '2024-03-01T09:41:00-05:00' },
    ]);
  });

  test.each([
    [59, { ...FAKE_FIX, locationSource: 'GPS' }],
    [61, { latitude: null, longitude: null, locationSource: 'NONE' }],
  ])('with permission granted after %i seconds is stored as %j', async (delaySeconds, expected) => {
    const { services, getServerRecords } = await renderApp();
    services.location.requestPermission = () =>
      new Promise((resolve) => setTimeout(resolve, delaySeconds * 1000, true));
    await pressButton('USA Entry');
    await advanceTime(70_000);
    expect(getServerRecords('crossings')).toMatchObject([expected]);
  });

  test('being switched off is reported', async () => {
    await tapWithLocationMode('off');
    expect(screen.getByText('Saved without location')).toBeOnTheScreen();
  });

  test('times out after 15 seconds', async () => {
    await tapWithLocationMode('never');
    await advanceTime(14_000);
    expect(screen.queryByText('Saved without location')).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText('Saved without location')).toBeOnTheScreen();
  });

  test('is not waited for before the crossing is stored', async () => {
    const { services } = await renderOffline();
    services.location.mode = 'never';
    await pressButton('USA Entry');
    expect([...services.storage.values.values()].join()).toContain('EXIT_CANADA');
  });

  test('does not bring back a crossing that was undone', async () => {
    const { getServerRecords } = await tapWithLocationMode('late');
    await pressButton('Undo');
    await advanceTime(LATE_FIX_DELAY_MS + 1000);
    expect(getServerRecords('crossings')).toEqual([]);
  });
});

describe('Undo', () => {
  test('removes the trip that an entry opened', async () => {
    const { getServerRecords } = await renderApp();
    await pressButton('USA Entry');
    await pressButton('Undo');
    await advanceTime(1000);
    expect(getServerRecords('trips')).toEqual([]);
  });

  test('reopens the trip that a return closed', async () => {
    await renderOutsideCanada('2024-02-20T08:00:00-05:00');
    await pressButton('Canada Return');
    await pressButton('Undo');
    expect(screen.getByText('Outside since Feb 20')).toBeOnTheScreen();
  });

  test('allows a new tap at once', async () => {
    await renderApp();
    await pressButton('USA Entry');
    await pressButton('Undo');
    await pressButton('USA Entry');
    expect(queryButton('Canada Return')).toBeOnTheScreen();
  });

  test('lasts 10 seconds from the tap, also across a later message', async () => {
    await renderApp();
    await pressButton('USA Entry');
    await advanceTime(8000);
    await pressButton('Canada Return');
    expect(queryButton('Undo first tap')).toBeOnTheScreen();
    await advanceTime(2000);
    expect(queryButton(/^Undo/)).toBeNull();
  });
});

describe('the double-tap guard', () => {
  test('says why the tap was ignored', async () => {
    await renderApp();
    await pressButton('USA Entry');
    await advanceTime(20_000);
    await pressButton('Canada Return');
    expect(screen.getByText(/^Ignored as a double tap.* in 40 seconds/)).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    const { restart } = await renderApp();
    await pressButton('USA Entry');
    await restart();
    await pressButton('Canada Return');
    expect(screen.getByText('Outside since Mar 1')).toBeOnTheScreen();
  });

  test('ends after 60 seconds', async () => {
    await renderApp();
    await pressButton('USA Entry');
    await advanceTime(60_000);
    await pressButton('Canada Return');
    expect(screen.getByText('In Canada')).toBeOnTheScreen();
  });

  test('is not held by a tap from a clock that was an hour fast', async () => {
    const crossing = createCrossing({ occurredAt: '2024-03-01T10:41:00-05:00' });
    await renderApp({ records: { profile: [createProfile()], crossings: [crossing] } });
    await pressButton('USA Entry');
    expect(queryButton('Canada Return')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function tapWithFullStorage() {
    const app = await renderOffline();
    app.services.storage.shouldFailWrites = true;
    await pressButton('USA Entry');
    return app;
  }

  test('is shown instead of the confirmation', async () => {
    await tapWithFullStorage();
    expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();
    expect(screen.queryByText(/USA entry saved/)).toBeNull();
  });

  test('can be retried', async () => {
    const { services } = await tapWithFullStorage();
    services.storage.shouldFailWrites = false;
    await pressButton('Retry');
    expect([...services.storage.values.values()].join()).toContain('EXIT_CANADA');
  });
});

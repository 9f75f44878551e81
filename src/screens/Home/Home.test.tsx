import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createProfile, createTrip } from '../../../tests/support/factories';
import { advanceTime, renderApp } from '../../../tests/support/renderApp';
import { expectEligibleDays, fillField, pressButton } from '../../../tests/support/steps';

const RECENT_PROFILE = createProfile({ prStartDate: '2023-03-01' });
const OPEN_TRIP = createTrip({ departureAt: '2024-02-20T08:00:00-05:00', returnAt: null });

describe('the estimate', () => {
  test('shows the earliest date and the days remaining', async () => {
    await renderApp({ records: { profile: [RECENT_PROFILE] } });
    expect(screen.getByText('Feb 28, 2026')).toBeOnTheScreen();
    expect(screen.getByText('729')).toBeOnTheScreen();
  });

  test('says that it assumes a return today during a trip', async () => {
    await renderApp({ records: { profile: [RECENT_PROFILE], trips: [OPEN_TRIP] } });
    expect(screen.getByText('if you return today')).toBeOnTheScreen();
  });

  test('says when the requirement is not reachable', async () => {
    const excludedPeriods = [{ startDate: '2023-06-01', endDate: '2029-01-01' }];
    await renderApp({ records: { profile: [{ ...RECENT_PROFILE, excludedPeriods }] } });
    expect(screen.getByText('Not reachable within 6 years')).toBeOnTheScreen();
  });

  test('moves to the new day at midnight', async () => {
    await renderApp({ now: '2024-03-01T23:59:30-05:00' });
    await advanceTime(30_000);
    expectEligibleDays('1,097');
  });

  test('moves to the new day on returning to the foreground', async () => {
    AppState.addEventListener.mockClear();
    const { services } = await renderApp();
    services.clock.setNow('2024-03-04T08:00:00-05:00');
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    expectEligibleDays('1,099');
  });

  test('links to the official guidance', async () => {
    const { services, user } = await renderApp();
    await user.press(screen.getByRole('link', { name: 'Official guidance' }));
    expect(services.links.openedUrls).toEqual([expect.stringContaining('https://www.canada.ca/')]);
  });
});

test('a forgotten return is corrected from Home', async () => {
  await renderApp({ records: { profile: [createProfile()], trips: [OPEN_TRIP] } });
  await pressButton('Already back, or tapped late?');
  await fillField('Return date', '2024-02-23');
  await pressButton('Save');
  expectEligibleDays('1,094');
});

describe('the sync state', () => {
  async function tapWithFailingServer() {
    const app = await renderApp();
    app.services.remoteDatabase.setMode('FAILING');
    await pressButton('USA Entry');
    await advanceTime(60_000);
    return app;
  }

  test('counts the records that wait while offline', async () => {
    await renderApp({ beforeStart: ({ network }) => network.setOnline(false) });
    await pressButton('USA Entry');
    await advanceTime(120_000);
    expect(screen.getByText('Offline · 2 to sync')).toBeOnTheScreen();
  });

  test('is "Not synced" after repeated failures', async () => {
    await tapWithFailingServer();
    expect(screen.getByText('Not synced')).toBeOnTheScreen();
  });

  test('recovers on Retry', async () => {
    const { services } = await tapWithFailingServer();
    services.remoteDatabase.setMode('CONNECTED');
    await pressButton('Retry');
    await advanceTime(1000);
    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });
});

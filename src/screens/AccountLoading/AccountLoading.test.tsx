import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp, TEST_USER } from '../../../tests/support/renderApp';
import { expectEligibleDays, pressButton } from '../../../tests/support/steps';

function renderNewPhone(prepareServices) {
  return renderApp({
    signedIn: false,
    beforeStart(services) {
      prepareServices(services);
      services.auth.setUser(TEST_USER);
    },
  });
}

describe('a new phone', () => {
  test('shows a loading state instead of set-up until the server answers', async () => {
    await renderNewPhone(({ remoteDatabase }) => remoteDatabase.setMode('UNRESPONSIVE'));
    expect(screen.getByText('Loading your records')).toBeOnTheScreen();
  });

  test('shows an offline state, and the account’s count once it is online', async () => {
    const { services } = await renderNewPhone(({ network }) => network.setOnline(false));
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    act(() => services.network.setOnline(true));
    await advanceTime(1000);
    expectEligibleDays('1,096');
  });

  test('loads on Retry after the server failed', async () => {
    const { services } = await renderNewPhone((fakes) => fakes.remoteDatabase.setMode('FAILING'));
    await advanceTime(60_000);
    services.remoteDatabase.setMode('CONNECTED');
    await pressButton('Retry');
    expectEligibleDays('1,096');
  });
});

test('a failed read shows an error, and Retry opens the untouched records', async () => {
  const { services } = await renderApp({
    beforeStart({ storage, network }) {
      storage.shouldFailReads = true;
      network.setOnline(false);
    },
  });
  expect(screen.getByText('Couldn’t open your records')).toBeOnTheScreen();

  services.storage.shouldFailReads = false;
  await pressButton('Retry');
  expectEligibleDays('1,096');
});

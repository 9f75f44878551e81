import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp, TEST_USER } from '../../../tests/support/renderApp';
import { chooseOption, openTab, pressButton } from '../../../tests/support/steps';

async function requestSignOutWithUnsyncedTap() {
  const app = await renderApp({ beforeStart: ({ network }) => network.setOnline(false) });
  await pressButton('USA Entry');
  await openTab('More');
  await pressButton('Sign out');
  return app;
}

test('signing out says how many records are not synced', async () => {
  await requestSignOutWithUnsyncedTap();
  expect(screen.getByText(/^2 records haven’t synced yet/)).toBeOnTheScreen();
});

test('unsynced records are there at the account’s next sign-in', async () => {
  const { services } = await requestSignOutWithUnsyncedTap();
  await pressButton('Sign out');
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();

  act(() => services.auth.setUser(TEST_USER));
  await advanceTime(0);
  expect(screen.getByText('Outside since Mar 1')).toBeOnTheScreen();
});

test('another account does not see or upload them', async () => {
  const { services } = await requestSignOutWithUnsyncedTap();
  await pressButton('Sign out');

  act(() => services.network.setOnline(true));
  act(() => services.auth.setUser({ id: 'other', email: 'sam@example.com', displayName: '' }));
  await advanceTime(1000);
  expect(screen.getByText('Set up your count')).toBeOnTheScreen();
  expect(services.remoteDatabase.server.getRecords('other', 'trips')).toEqual([]);
});

test('the appearance survives a restart', async () => {
  const { restart } = await renderApp();
  await openTab('More');
  await pressButton('Appearance');
  await chooseOption('Dark');

  await restart();
  await openTab('More');
  expect(screen.getByRole('button', { name: 'Appearance' })).toHaveTextContent(/Dark/);
});

test('About states that the app is unofficial', async () => {
  await renderApp();
  await openTab('More');
  await pressButton('About and disclaimer');
  expect(screen.getByText(/not connected with the Government of Canada/)).toBeOnTheScreen();
});

test('the app follows the phone’s language', async () => {
  await renderApp({ beforeStart: ({ appShell }) => (appShell.languageCodes = ['fr']) });
  expect(screen.getByRole('button', { name: 'Entrée aux É.-U.' })).toBeOnTheScreen();
});

test('a chosen language overrides the phone’s, also after a restart', async () => {
  const { restart } = await renderApp();
  await openTab('More');
  await pressButton('Language');
  await chooseOption('Français');
  expect(screen.getByRole('button', { name: 'Langue' })).toBeOnTheScreen();

  await restart();
  expect(screen.getByText('Au Canada')).toBeOnTheScreen();
});

test('the appearance also applies to system views', async () => {
  const { services } = await renderApp();
  await openTab('More');
  await pressButton('Appearance');
  await chooseOption('Dark');
  expect(services.appShell.colorScheme).toBe('dark');
});

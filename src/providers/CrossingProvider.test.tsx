import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../tests/support/renderApp';
import { openTab, pressButton } from '../../tests/support/steps';

async function pressShortcut({ appShortcuts }, direction) {
  act(() => appShortcuts.pressShortcut(direction));
  await advanceTime(1000);
}

const launchFromShortcut = () =>
  renderApp({ beforeStart: ({ appShortcuts }) => appShortcuts.pressShortcut('EXIT_CANADA') });

test('the shortcut that launches the app records one crossing with its location', async () => {
  const { getServerRecords } = await launchFromShortcut();
  await advanceTime(5000);
  expect(getServerRecords('crossings')).toMatchObject([
    { direction: 'EXIT_CANADA', locationSource: 'GPS' },
  ]);
});

test('on another screen, the shortcut records the crossing and then offers the return', async () => {
  const { services } = await renderApp();
  await openTab('Trips');
  await pressButton('Add trip');
  await pressShortcut(services, 'EXIT_CANADA');
  expect(screen.getByText(/USA entry saved/)).toBeOnTheScreen();
  expect(services.appShortcuts.shortcut).toEqual({
    direction: 'ENTER_CANADA',
    title: 'Canada Return',
  });
});

test('an outdated shortcut records nothing', async () => {
  const { services, getServerRecords } = await renderApp();
  await pressShortcut(services, 'ENTER_CANADA');
  expect(screen.getByText(/already recorded as in Canada/)).toBeOnTheScreen();
  expect(getServerRecords('crossings')).toEqual([]);
});

test('a tap on Home right after the shortcut can undo it', async () => {
  const { services } = await launchFromShortcut();
  await pressButton('Canada Return');
  await pressButton('Undo first tap');
  expect(services.appShortcuts.shortcut.direction).toBe('EXIT_CANADA');
});

test('signing out removes the shortcut', async () => {
  const { services } = await renderApp();
  await act(() => services.auth.signOut());
  expect(services.appShortcuts.shortcut).toBeNull();
});

import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/renderApp';

const error = new Error('Subscription failed');

async function renderCrashingApp() {
  let subscribe;
  const app = await renderApp({
    beforeStart({ auth }) {
      subscribe = jest.spyOn(auth, 'subscribe').mockImplementation(() => {
        throw error;
      });
    },
  });
  return { ...app, repair: () => subscribe.mockRestore() };
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('an error in a component shows the recovery screen and is reported once', async () => {
  const { services } = await renderCrashingApp();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(services.crashReporter.reportedErrors).toEqual([error]);
});

test('Reload returns to Home', async () => {
  const { repair, user } = await renderCrashingApp();
  repair();

  await user.press(screen.getByRole('button', { name: 'Reload' }));

  expect(await screen.findByText('USA Entry')).toBeOnTheScreen();
});

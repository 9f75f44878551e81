import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../tests/support/renderApp';
import { chooseOption, openTab, pressButton } from '../../../tests/support/steps';

async function turnReminderOn() {
  await openTab('More');
  await pressButton(/Return reminder/);
  await chooseOption('After 3 days');
}

async function leaveWithReminder() {
  const app = await renderApp();
  await turnReminderOn();
  await openTab('Home');
  await pressButton('USA Entry');
  return app;
}

test('permission is requested only when the reminder is turned on', async () => {
  const { services } = await renderApp();
  await pressButton('USA Entry');
  await openTab('More');
  expect(services.reminders.permissionRequestCount).toBe(0);
  await turnReminderOn();
  expect(services.reminders.permissionRequestCount).toBe(1);
});

test('an open trip schedules the reminder for the chosen day', async () => {
  const { services } = await leaveWithReminder();
  const { title, remindAt } = services.reminders.scheduledReminder;
  expect(title).toBe('Back in Canada?');
  expect(remindAt.toISOString()).toMatch(/^2024-03-04T14:41/);
});

test('a start after the reminder was due schedules the next one', async () => {
  const { services, restart } = await leaveWithReminder();
  services.clock.setNow('2024-03-05T09:00:00-05:00');
  await restart();
  expect(services.reminders.scheduledReminder.remindAt.toISOString()).toMatch(/^2024-03-07/);
});

test('closing the app keeps the reminder', async () => {
  const { services } = await leaveWithReminder();
  screen.unmount();
  expect(services.reminders.scheduledReminder).not.toBeNull();
});

test.each(
  Object.entries({
    async 'the return'() {
      await advanceTime(61_000);
      await pressButton('Canada Return');
    },
    Undo: () => pressButton('Undo'),
    async 'signing out'() {
      await openTab('More');
      await pressButton('Sign out');
      await pressButton('Sign out');
    },
  }),
)('%s cancels the reminder', async (_, performSteps) => {
  const { services } = await leaveWithReminder();
  await performSteps();
  expect(services.reminders.scheduledReminder).toBeNull();
});

test('a denied permission leaves the reminder off and offers Settings', async () => {
  const { services } = await renderApp();
  services.reminders.isPermissionGranted = false;
  await turnReminderOn();
  await pressButton('Open Settings');
  expect(services.links.openSettingsCount).toBe(1);
  expect(screen.getByText('Off')).toBeOnTheScreen();
});

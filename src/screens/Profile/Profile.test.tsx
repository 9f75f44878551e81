import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../tests/support/renderApp';
import { expectEligibleDays, fillField, pressButton } from '../../../tests/support/steps';

test('set-up outside Canada creates the open trip', async () => {
  await renderApp({ records: {} });
  await fillField('Permanent resident since', '2021-03-01');
  fireEvent(screen.getByRole('switch'), 'valueChange', false);
  await advanceTime(0);
  await fillField('Date you left Canada', '2024-02-20');
  await pressButton('Start counting');
  expect(screen.getByText('Outside since Feb 20')).toBeOnTheScreen();
});

test('set-up needs the permanent residence date', async () => {
  await renderApp({ records: {} });
  await pressButton('Start counting');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a date.');
});

test('a changed date changes the count', async () => {
  await renderApp();
  await pressButton(/^Profile/);
  await fillField('Permanent resident since', '2023-03-01');
  await pressButton('Save');
  expectEligibleDays('366');
});

test('a changed name shows on Home', async () => {
  await renderApp();
  await pressButton(/^Profile/);
  await fillField('Your name (optional)', 'Sam');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Profile: Sam' })).toBeOnTheScreen();
});

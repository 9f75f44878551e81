import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/tabRole';

import { advanceTime } from './renderApp';

const user = userEvent.setup({ advanceTimers: (ms) => jest.advanceTimersByTime(ms) });

async function pressByRole(role, name) {
  await user.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime(0);
}

/** Presses the last match, which is the dialog's button while a dialog is open. */
export const pressButton = (name) => pressByRole('button', name);

export const openTab = (name) => pressByRole(TAB_ROLE, name);

export const chooseOption = (name) => pressByRole('radio', name);

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Opens a new trip's editor and types its dates. */
export async function enterTrip(departureDate, returnDate) {
  await openTab('Trips');
  await pressButton('Add trip');
  await fillField('Departure date', departureDate);
  await fillField('Return date', returnDate);
}

export function expectEligibleDays(formattedCount) {
  expect(screen.getByRole('progressbar')).toHaveAccessibleName(
    `${formattedCount} of 1,095 eligible days, estimated`,
  );
}

import { screen } from '@testing-library/react-native';

import { createProfile, createTrip } from '../../../tests/support/factories';
import { advanceTime, renderApp } from '../../../tests/support/renderApp';
import { expectEligibleDays, pressButton } from '../../../tests/support/steps';

const LATER_TRIP = createTrip({
  departureAt: '2023-05-03T09:00:00-04:00',
  returnAt: '2023-05-08T09:00:00-04:00',
});
const records = { profile: [createProfile()], trips: [createTrip(), LATER_TRIP] };

test('overlapping trips count each day once', async () => {
  await renderApp({ records });
  expectEligibleDays('1,090');
});

test('keeping one trip deletes the other', async () => {
  const { getServerRecords } = await renderApp({ records });
  await pressButton('Review');
  await pressButton('Keep this trip');
  await pressButton('Delete');
  await advanceTime(1000);
  expect(getServerRecords('trips')).toMatchObject([LATER_TRIP]);
  expect(screen.getByText('No overlaps left')).toBeOnTheScreen();
});

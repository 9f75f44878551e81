import { screen } from '@testing-library/react-native';

import { createProfile, createTrip } from '../support/factories';
import { advanceTime, renderApp } from '../support/renderApp';
import { enterTrip, pressButton } from '../support/steps';

test('check 5: a trip from May 1 to May 5 shows 3 days absent', async () => {
  await renderApp();

  await enterTrip('2023-05-01', '2023-05-05');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'May 1 – 5' })).toHaveTextContent(
    /Entered by hand3days absent$/,
  );
});

test('check 6: an overlapping trip is rejected with a message that names the other', async () => {
  const existingTrip = createTrip();
  const { getServerRecords } = await renderApp({
    records: { profile: [createProfile()], trips: [existingTrip] },
  });

  await enterTrip('2023-05-04', '2023-05-10');
  await pressButton('Save');
  await advanceTime(1000);

  expect(
    screen.getByText('This overlaps your trip of May 1 – 5, 2023 (United States).'),
  ).toBeOnTheScreen();
  expect(getServerRecords('trips')).toMatchObject([{ id: existingTrip.id }]);
});

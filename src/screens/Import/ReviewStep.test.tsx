import { fireEvent, screen } from '@testing-library/react-native';

import { createProfile } from '../../../tests/support/factories';
import { getSyncedTrips, pasteText, TWO_TRIPS } from '../../../tests/support/importSteps';
import { chooseOption, fillField, pressButton } from '../../../tests/support/steps';

const UNPAIRED_I94 =
  '1 2024-02-20 Arrival BLA\n2 2023-05-05 Departure SEA\n3 2023-05-01 Arrival BLA';

describe('a departure without a return', () => {
  test('is left out only after a confirmation', async () => {
    const app = await pasteText(UNPAIRED_I94);
    await pressButton('Import 1 trip');
    expect(screen.getByText('Leave out 1 row?')).toBeOnTheScreen();
    await pressButton('Import the rest');
    expect(await getSyncedTrips(app)).toMatchObject([{ returnAt: '2023-05-05T12:00:00-04:00' }]);
  });

  test('can be given its return', async () => {
    await pasteText(UNPAIRED_I94);
    await pressButton(/This departure has no return/);
    await fillField('Return date', '2024-02-23');
    await pressButton('Keep trip');
    expect(screen.getByText('5 days fewer')).toBeOnTheScreen();
  });

  test('becomes an open trip when the user says so', async () => {
    const app = await pasteText(UNPAIRED_I94);
    await pressButton(/This departure has no return/);
    fireEvent(screen.getByLabelText('I’m still on this trip'), 'valueChange', true);
    await pressButton('Keep trip');
    await pressButton('Import 2 trips');
    expect(await getSyncedTrips(app)).toContainEqual(expect.objectContaining({ returnAt: null }));
  });

  test('can be skipped, and going back then asks first', async () => {
    await pasteText(UNPAIRED_I94);
    await pressButton(/This departure has no return/);
    await pressButton('Skip row');
    expect(screen.getByText('Skipped')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('an unknown destination and reason are replaced on request and kept in the note', async () => {
  const app = await pasteText('Left,Returned,Where,Reason\n2023-05-01,2023-05-05,Detroit,Dentist');
  await pressButton('Use “United States” instead');
  await pressButton('Use “Other” instead');
  await pressButton('Import 1 trip');
  expect(await getSyncedTrips(app)).toMatchObject([
    { destination: 'US', reason: 'OTHER', note: 'Detroit · Dentist' },
  ]);
});

test('one choice gives a reason to the rows without one', async () => {
  const app = await pasteText(TWO_TRIPS);
  await pressButton(/Reason/);
  await chooseOption('Transportation job');
  await pressButton('Import 2 trips');
  expect((await getSyncedTrips(app)).map(({ reason }) => reason)).toEqual([
    'TRANSPORTATION_JOB',
    'TRANSPORTATION_JOB',
  ]);
});

test('rows without a reason do not take the profile’s default reason', async () => {
  const profile = createProfile({ defaultReason: 'BUSINESS' });
  const app = await pasteText(TWO_TRIPS, { records: { profile: [profile] } });
  await pressButton('Import 2 trips');
  expect(await getSyncedTrips(app)).toMatchObject([{ reason: null }, { reason: null }]);
});

test('going back after a change of the default reason asks first', async () => {
  await pasteText(TWO_TRIPS);
  await pressButton(/Reason/);
  await chooseOption('Family');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a row that is too early to count is left out only after a confirmation', async () => {
  await pasteText(`${TWO_TRIPS}\n2013-03-01,2013-06-01`);
  await pressButton('Import 2 trips');
  expect(screen.getByText(/1 row is too early to count/)).toBeOnTheScreen();
});

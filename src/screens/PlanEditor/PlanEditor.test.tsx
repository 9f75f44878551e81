import { screen } from '@testing-library/react-native';

import { createPlan, createProfile } from '../../../tests/support/factories';
import { advanceTime, renderApp } from '../../../tests/support/renderApp';
import { fillField, openTab, pressButton } from '../../../tests/support/steps';

async function openEditor(plan) {
  const profile = createProfile({ prStartDate: '2022-03-01' });
  const app = await renderApp({
    records: { profile: [profile], plannedTrips: plan ? [plan] : [] },
  });
  await openTab('Simulator');
  await pressButton(plan ? new RegExp(plan.label) : 'Plan a trip');
  return app;
}

test('typed dates update the result before anything is saved', async () => {
  const { getServerRecords } = await openEditor();

  await fillField('Start date', '2024-07-01');
  await fillField('End date', '2024-07-12');
  await advanceTime(5000);

  expect(screen.getByText('Mar 10, 2025')).toBeOnTheScreen();
  expect(screen.getByText('10 days later')).toBeOnTheScreen();
  expect(screen.getByText('Estimate only — verify with official sources.')).toBeOnTheScreen();
  expect(getServerRecords('plannedTrips')).toEqual([]);
});

test('the preview of an edit replaces the stored dates', async () => {
  await openEditor(createPlan());

  await fillField('End date', '2024-07-03');

  expect(screen.getByText('1 day later')).toBeOnTheScreen();
});

test('saving an edit changes the same plan', async () => {
  const plan = createPlan();
  const { getServerRecords } = await openEditor(plan);

  await fillField('Label (optional)', ' Lisbon ');
  await pressButton('Save');
  await advanceTime(5000);

  expect(getServerRecords('plannedTrips')).toMatchObject([{ ...plan, label: 'Lisbon' }]);
});

test('a plan can start and end today', async () => {
  await openEditor();

  await fillField('Start date', '2024-03-01');
  await fillField('End date', '2024-03-01');
  await pressButton('Save');

  expect(screen.getByText('Plan saved: Mar 1, 2024')).toBeOnTheScreen();
});

test.each([
  ['2024-02-29', '2024-03-05', 'Choose today or a later date.'],
  ['2024-07-02', '2024-07-01', 'The end date is before the start date.'],
  ['2024-07-01', '', 'Enter a date.'],
])('%s to %s is refused: %s', async (startDate, endDate, message) => {
  const { getServerRecords } = await openEditor();

  await fillField('Start date', startDate);
  await fillField('End date', endDate);
  await pressButton('Save');
  await advanceTime(5000);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getServerRecords('plannedTrips')).toEqual([]);
});

test('deleting a plan restores the date', async () => {
  await openEditor(createPlan());

  await pressButton('Delete plan');
  await pressButton('Delete');

  expect(screen.getAllByText('Feb 28, 2025')).toHaveLength(2);
});

test('leaving with typed dates asks first', async () => {
  await openEditor();

  await fillField('Start date', '2024-07-01');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

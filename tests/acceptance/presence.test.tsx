import { screen } from '@testing-library/react-native';

import { createProfile } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { expectEligibleDays, fillField, openTab, pressButton } from '../support/steps';

test('check 1: three years without a trip give 1,096 days and meet the requirement', async () => {
  await renderApp({ now: '2024-03-01T09:41:00-05:00', records: {} });

  await fillField('Permanent resident since', '2021-03-01');
  await pressButton('Start counting');

  expectEligibleDays('1,096');
  expect(screen.getByText('Day requirement met')).toBeOnTheScreen();
});

test('check 7: the credit for time before permanent residence is capped at 365', async () => {
  const profile = createProfile({ temporaryStartDate: '2021-01-15', prStartDate: '2023-01-15' });

  await renderApp({ now: '2024-01-15T09:41:00-05:00', records: { profile: [profile] } });

  expectEligibleDays('730');
});

test('IRCC’s example 4, entered through the screens, gives 1,083 days', async () => {
  await renderApp({ now: '2018-04-01T09:41:00-04:00', records: {} });
  await fillField('Permanent resident since', '20160101');
  await fillField('Temporary resident since (optional)', '20120401');
  for (const [number, startDate, endDate] of [
    [1, '20150401', '20150815'],
    [2, '20170201', '20170331'],
  ]) {
    await pressButton('Add a period');
    await fillField(`First day of period ${number}`, startDate);
    await fillField(`Last day of period ${number}`, endDate);
  }
  await pressButton('Start counting');

  await openTab('Trips');
  await pressButton('Add trip');
  for (const [departureDate, returnDate] of [
    ['20140301', '20140331'],
    ['20141215', '20141231'],
    ['20171201', '20180115'],
  ]) {
    await fillField('Departure date', departureDate);
    await fillField('Return date', returnDate);
    await pressButton('Save, add another');
  }
  await pressButton('Back');
  await openTab('Home');

  expectEligibleDays('1,083');
});

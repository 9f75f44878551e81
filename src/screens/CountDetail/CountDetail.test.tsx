import { screen } from '@testing-library/react-native';

import { createProfile, createTrip } from '../../../tests/support/factories';
import { advanceTime, renderApp } from '../../../tests/support/renderApp';
import { chooseOption, pressButton } from '../../../tests/support/steps';

function createClosedTrip(departureDate, returnDate) {
  return createTrip({
    departureAt: `${departureDate}T12:00:00-05:00`,
    returnAt: `${returnDate}T12:00:00-05:00`,
  });
}

async function openCountDetail(profileChanges, { trips = [], now } = {}) {
  const app = await renderApp({
    now,
    records: { profile: [createProfile(profileChanges)], trips },
  });
  await pressButton('How this is counted');
  return app;
}

test('the sum of IRCC’s example 4 shows every term', async () => {
  await openCountDetail(
    {
      prStartDate: '2016-01-01',
      temporaryStartDate: '2012-04-01',
      excludedPeriods: [
        { startDate: '2015-04-01', endDate: '2015-08-15' },
        { startDate: '2017-02-01', endDate: '2017-03-31' },
      ],
    },
    {
      now: '2018-04-01T09:41:00-04:00',
      trips: [
        createClosedTrip('2014-03-01', '2014-03-31'),
        createClosedTrip('2014-12-15', '2014-12-31'),
        createClosedTrip('2017-12-01', '2018-01-15'),
      ],
    },
  );

  const terms = screen.getAllByLabelText(/^[^,]+, [−+]? ?\d/);
  expect(terms.map(({ props }) => props['aria-label'])).toEqual([
    'PR days, 718',
    'Pre-PR credit, + 365, Half of 824, capped at 365',
    'Eligible days, 1,083',
    'Calendar days, 821, Jan 1, 2016 – Mar 31, 2018',
    'Days absent, − 44',
    'Days in excluded periods, − 59',
    'PR days, 718',
    'Calendar days, 1,005, Apr 1, 2013 – Dec 31, 2015',
    'Days absent, − 44',
    'Days in excluded periods, − 137',
    'Pre-PR days, 824',
  ]);
  expect(screen.getByText('Apr 1, 2013 – Mar 31, 2018')).toBeOnTheScreen();
  expect(screen.getByText('Estimate only — verify with official sources.')).toBeOnTheScreen();
});

test('a half day is shown and then rounded down', async () => {
  await openCountDetail({ prStartDate: '2022-03-01', temporaryStartDate: '2022-02-26' });

  expect(screen.getByText('+ 1.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Eligible days, 732, Rounded down')).toBeOnTheScreen();
});

test('the chosen margin moves the date and is saved', async () => {
  const { getServerRecords } = await openCountDetail({ prStartDate: '2022-03-01' });

  await chooseOption('7 days');
  await advanceTime(5000);

  expect(screen.getByText('Mar 7, 2025')).toBeOnTheScreen();
  expect(getServerRecords('user')).toMatchObject([{ safetyMarginDays: 7 }]);
});

test('the date without pre-PR credit counts PR days alone', async () => {
  await openCountDetail({ prStartDate: '2022-03-01', temporaryStartDate: '2021-03-01' });

  expect(screen.getByText('Without pre-PR credit')).toBeOnTheScreen();
  expect(screen.getByText('Feb 28, 2025')).toBeOnTheScreen();
});

test('the residency obligation shows the days away that it still allows', async () => {
  await openCountDetail({ prStartDate: '2023-03-01' }, { trips: [createTrip()] });

  expect(screen.getByText('On track')).toBeOnTheScreen();
  expect(screen.getByText('1,092')).toBeOnTheScreen();
});

describe('the reason for a longer wait', () => {
  test('is on Home and on this screen', async () => {
    const sentence = /The wait is 718 days, not 45, because older days drop out/;
    await renderApp({
      records: {
        profile: [createProfile({ prStartDate: '2015-01-01' })],
        trips: [createClosedTrip('2021-01-01', '2023-02-18')],
      },
    });
    expect(screen.getByText(sentence)).toBeOnTheScreen();

    await pressButton('How this is counted');

    expect(screen.getByText(sentence)).toBeOnTheScreen();
  });

  test('is absent when the wait equals the days remaining', async () => {
    await openCountDetail({ prStartDate: '2022-03-01' });

    expect(screen.queryByText(/The wait is/)).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';

import {
  createPlan,
  createProfile,
  createTrip,
  createUser,
} from '../../../tests/support/factories';
import {
  commitFromOtherPhone,
  goOffline,
  goOnlineAndSync,
} from '../../../tests/support/otherPhone';
import { advanceTime, renderApp } from '../../../tests/support/renderApp';
import {
  chooseOption,
  expectEligibleDays,
  fillField,
  openTab,
  pressButton,
} from '../../../tests/support/steps';

const PERIOD = { startDate: '2022-01-01', endDate: '2022-01-10' };
const PROFILE_WITH_PERIOD = createProfile({ excludedPeriods: [PERIOD] });

describe('an excluded period from another phone survives an offline phone’s', () => {
  async function syncStaleEdit(makeEdit) {
    const { services, getServerRecords } = await renderApp({
      records: {
        user: [createUser()],
        profile: [createProfile()],
        trips: [createTrip({ departureAt: '2024-02-29T09:00:00-05:00', returnAt: null })],
        plannedTrips: [createPlan({ startDate: '2024-02-29', endDate: '2024-03-11' })],
      },
    });
    goOffline(services);
    await commitFromOtherPhone(services, 'profile', PROFILE_WITH_PERIOD);
    await makeEdit();
    await goOnlineAndSync(services);
    return { user: getServerRecords('user')[0], profile: getServerRecords('profile')[0] };
  }

  test('safety margin', async () => {
    const records = await syncStaleEdit(async () => {
      await pressButton('How this is counted');
      await chooseOption('7 days');
    });
    expect(records).toMatchObject({ user: { safetyMarginDays: 7 }, profile: PROFILE_WITH_PERIOD });
  });

  test.each([
    ['expected return', () => fillField('Expected return from this trip', '2024-03-11')],
    ['expected return from a plan', () => pressButton(/Mar 11/)],
  ])('%s', async (_description, setExpectedReturn) => {
    const records = await syncStaleEdit(async () => {
      await openTab('Simulator');
      await setExpectedReturn();
    });
    expect(records).toMatchObject({
      user: { expectedReturn: { date: '2024-03-11' } },
      profile: PROFILE_WITH_PERIOD,
    });
  });

  test('confirmation of no past trips', async () => {
    const records = await syncStaleEdit(async () => {
      await pressButton('I have none');
      await pressButton('Confirm');
    });
    expect(records).toMatchObject({
      user: { historyConfirmedFrom: '2021-03-01' },
      profile: PROFILE_WITH_PERIOD,
    });
  });

  test('name', async () => {
    const records = await syncStaleEdit(async () => {
      await pressButton(/^Profile/);
      await fillField('Your name (optional)', 'Sam');
      await pressButton('Save');
    });
    expect(records).toMatchObject({ user: { displayName: 'Sam' }, profile: PROFILE_WITH_PERIOD });
  });

  test('usual reason', async () => {
    const { profile } = await syncStaleEdit(async () => {
      await pressButton(/^Profile/);
      await pressButton(/^Usual reason/);
      await chooseOption('Study');
      await pressButton('Save');
    });
    expect(profile).toMatchObject(PROFILE_WITH_PERIOD);
    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });
});

test('a changed usual reason syncs when nothing conflicts with it', async () => {
  const { getServerRecords } = await renderApp();
  await pressButton(/^Profile/);
  await pressButton(/^Usual reason/);
  await chooseOption('Study');
  await pressButton('Save');
  await advanceTime(1000);
  expect(getServerRecords('profile')).toMatchObject([{ defaultReason: 'STUDY' }]);
});

describe('while the form is open', () => {
  async function openFormAndPull(collectionName, record) {
    const app = await renderApp();
    await pressButton(/^Profile/);
    await commitFromOtherPhone(app.services, collectionName, record);
    return app;
  }

  test('a pulled period survives an edited date', async () => {
    await openFormAndPull('profile', PROFILE_WITH_PERIOD);
    await fillField('Permanent resident since', '2021-03-02');
    await pressButton('Save');
    expectEligibleDays('1,085');
  });

  test('a pulled period survives an added period', async () => {
    await openFormAndPull('profile', PROFILE_WITH_PERIOD);
    await pressButton('Add a period');
    await fillField('First day of period 1', '2023-01-01');
    await fillField('Last day of period 1', '2023-01-05');
    await pressButton('Save');
    expectEligibleDays('1,081');
  });

  test('a pulled name survives an edited date', async () => {
    await openFormAndPull('user', createUser({ displayName: 'Sam' }));
    await fillField('Permanent resident since', '2021-03-02');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Profile: Sam' })).toBeOnTheScreen();
  });

  test('a temporary start is checked against a pulled PR date', async () => {
    const profile = createProfile({ prStartDate: '2020-01-01' });
    const { getServerRecords } = await openFormAndPull('profile', profile);
    await fillField(/^Temporary resident since/, '2020-06-01');
    await pressButton('Save');
    await advanceTime(1000);
    expect(getServerRecords('profile')).toMatchObject([profile]);
  });
});

test('a removed period stays removed', async () => {
  await renderApp({ records: { profile: [PROFILE_WITH_PERIOD] } });
  await pressButton(/^Profile/);
  await pressButton('Remove period 1');
  await pressButton('Save');
  expectEligibleDays('1,096');
});

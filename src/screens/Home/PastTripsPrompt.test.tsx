import { fireEvent, screen } from '@testing-library/react-native';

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
  enterTrip,
  expectEligibleDays,
  fillField,
  openTab,
  pressButton,
} from '../../../tests/support/steps';

const queryPrompt = () => screen.queryByText('Add your past trips');

async function setUpProfile(departureDate?: string) {
  const app = await renderApp({ records: {} });
  await fillField('Permanent resident since', '2021-03-01');
  if (departureDate) {
    fireEvent(screen.getByRole('switch'), 'valueChange', false);
    await advanceTime(0);
    await fillField('Date you left Canada', departureDate);
  }
  await pressButton('Start counting');
  return app;
}

async function saveTrip(departureDate, returnDate) {
  await enterTrip(departureDate, returnDate);
  await pressButton('Save');
  await openTab('Home');
}

async function confirmNoPastTrips() {
  await pressButton('I have none');
  await pressButton('Confirm');
}

async function editProfile(label, text) {
  await pressButton(/^Profile/);
  await fillField(label, text);
  await pressButton('Save');
}

const addTemporaryStart = () => editProfile(/^Temporary resident since/, '2020-03-01');

describe('after set-up, the prompt', () => {
  test('ends when a past trip is added', async () => {
    await setUpProfile();
    await saveTrip('2023-05-01', '2023-05-05');
    expect(queryPrompt()).toBeNull();
  });

  test('ends when the user confirms that there are none', async () => {
    await setUpProfile();
    await confirmNoPastTrips();
    expect(queryPrompt()).toBeNull();
  });

  test('stays after a tapped trip', async () => {
    await setUpProfile();
    await pressButton('USA Entry');
    await advanceTime(60_000);
    await pressButton('Canada Return');
    expect(queryPrompt()).toBeOnTheScreen();
  });

  test.each(['2024-02-20', '2024-02-19'])(
    'stays after the set-up trip is closed in the editor with its departure on %s',
    async (departureDate) => {
      await setUpProfile('2024-02-20');
      await pressButton('Already back, or tapped late?');
      await fillField('Departure date', departureDate);
      await fillField('Return date', '2024-02-23');
      await pressButton('Save');
      expect(screen.getByRole('button', { name: 'USA Entry' })).toBeOnTheScreen();
      expect(queryPrompt()).toBeOnTheScreen();
    },
  );
});

describe('a month after set-up, the prompt', () => {
  const records = {
    user: [createUser()],
    profile: [createProfile({ historyUnconfirmedBefore: '2024-02-01' })],
  };

  test('stays after a forgotten trip is entered', async () => {
    await renderApp({ records });
    await saveTrip('2024-02-10', '2024-02-13');
    expectEligibleDays('1,094');
    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('stays after a plan is recorded as a trip', async () => {
    const plan = createPlan({ startDate: '2024-02-10', endDate: '2024-02-13' });
    await renderApp({ records: { ...records, plannedTrips: [plan] } });
    await openTab('Simulator');
    await pressButton('Record as a trip');
    await pressButton('Save');
    await openTab('Home');
    expectEligibleDays('1,094');
    expect(queryPrompt()).toBeOnTheScreen();
  });
});

describe('after a status date is moved earlier, the prompt', () => {
  test('returns although the later years were confirmed', async () => {
    await renderApp();
    await addTemporaryStart();
    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('returns although the later years have trips', async () => {
    const records = { user: [createUser()], profile: [createProfile()], trips: [createTrip()] };
    await renderApp({ records });
    await editProfile('Permanent resident since', '2020-03-01');
    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('ends when a trip in the added time is entered', async () => {
    await renderApp();
    await addTemporaryStart();
    await saveTrip('2020-08-01', '2020-08-05');
    expect(queryPrompt()).toBeNull();
  });

  test('ends on a new confirmation', async () => {
    await renderApp();
    await addTemporaryStart();
    await confirmNoPastTrips();
    expect(queryPrompt()).toBeNull();
  });

  test('is not ended by a confirmation on a phone that had the later date', async () => {
    const { services } = await setUpProfile();
    await advanceTime(1000);
    goOffline(services);
    const changes = { temporaryStartDate: '2020-03-01', historyUnconfirmedBefore: '2021-03-01' };
    await commitFromOtherPhone(services, 'profile', createProfile(changes));
    await confirmNoPastTrips();
    await goOnlineAndSync(services);
    expect(queryPrompt()).toBeOnTheScreen();
  });
});

test('a status date that is moved later does not bring the prompt back', async () => {
  await renderApp();
  await editProfile('Permanent resident since', '2022-03-01');
  expect(queryPrompt()).toBeNull();
});

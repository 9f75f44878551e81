import { act, screen } from '@testing-library/react-native';

import { createTrip } from '../../../tests/support/factories';
import { createAccountWrites } from '../../../dev/seed/createAccountWrites';
import { advanceTime, renderApp, TEST_USER } from '../../../tests/support/renderApp';

const getButton = (name) => screen.getByRole('button', { name });
const findWelcome = () => screen.findByText('Sign in or create account');

function getAccountKeys({ storage }) {
  return [...storage.values.keys()].filter((key) => key.includes(TEST_USER.id));
}

async function openDeleteAccount(typedWord = 'DELETE') {
  const app = await renderApp();
  await app.user.press(screen.getByText('More'));
  await app.user.press(screen.getByText('Delete account'));
  await app.user.paste(screen.getByLabelText('Type DELETE to confirm'), typedWord);
  return app;
}

async function failDeletion() {
  const app = await openDeleteAccount();
  app.services.auth.failure = 'network';
  await app.user.press(getButton('Delete my account'));
  await screen.findByText('Deletion didn’t finish');
  return app;
}

test('is disabled until DELETE is typed', async () => {
  await openDeleteAccount('DELET');

  expect(getButton('Delete my account')).toBeDisabled();
});

test('is disabled while offline, and says why', async () => {
  const { services } = await openDeleteAccount();

  act(() => services.network.setOnline(false));

  expect(getButton('Delete my account')).toBeDisabled();
  expect(screen.getByText(/Connect to the internet to delete/)).toBeOnTheScreen();
});

test('deletes the account, erases its local records and signs out', async () => {
  const { services, user } = await openDeleteAccount();
  expect(getAccountKeys(services)).not.toEqual([]);

  await user.press(getButton('Delete my account'));

  expect(await findWelcome()).toBeOnTheScreen();
  expect(screen.getByText('Your account was deleted.')).toBeOnTheScreen();
  expect(services.auth.deletedUserIds).toEqual([TEST_USER.id]);
  expect(getAccountKeys(services)).toEqual([]);
});

test('a lost reply still ends signed out and erased', async () => {
  const { services, user } = await openDeleteAccount();
  jest.spyOn(services.auth, 'deleteAccount').mockResolvedValueOnce('unconfirmed');

  await user.press(getButton('Delete my account'));

  expect(await findWelcome()).toBeOnTheScreen();
  expect(getAccountKeys(services)).toEqual([]);
});

describe('after a failure', () => {
  test('Retry finishes the deletion', async () => {
    const { services, user } = await failDeletion();
    services.auth.failure = null;

    await user.press(getButton('Retry'));

    expect(await findWelcome()).toBeOnTheScreen();
    expect(services.auth.deletedUserIds).toEqual([TEST_USER.id]);
  });

  test('sync stays stopped', async () => {
    const { services } = await failDeletion();
    const records = { trips: [createTrip({ note: 'From another phone' })] };

    services.remoteDatabase.server.commit(
      TEST_USER.id,
      createAccountWrites(TEST_USER, records, services.clock.now()),
    );
    await advanceTime(60_000);

    expect([...services.storage.values.values()].join()).not.toContain('From another phone');
  });

  test('a restart resumes the deletion', async () => {
    const { services, restart } = await failDeletion();
    services.auth.failure = null;

    await restart();

    expect(await findWelcome()).toBeOnTheScreen();
    expect(services.auth.deletedUserIds).toEqual([TEST_USER.id]);
  });

  test('a refused token erases the local records and says that deletion is unconfirmed', async () => {
    const { services } = await failDeletion();

    await act(async () => services.auth.setUser(null));

    expect(await screen.findByText(/couldn’t confirm that your account/)).toBeOnTheScreen();
    expect(getAccountKeys(services)).toEqual([]);
  });

  test('the user can sign out', async () => {
    const { user } = await failDeletion();

    await user.press(getButton('Sign out anyway'));

    expect(await screen.findByText(/couldn’t confirm that your account/)).toBeOnTheScreen();
  });
});

test('Retry erases the local records after storage failed', async () => {
  const { services, user } = await openDeleteAccount();
  jest.spyOn(services.auth, 'deleteAccount').mockImplementationOnce(async () => {
    services.storage.shouldFailWrites = true;
    return 'deleted';
  });
  await user.press(getButton('Delete my account'));
  await screen.findByText('Deletion didn’t finish');
  services.storage.shouldFailWrites = false;

  await user.press(getButton('Retry'));

  expect(await findWelcome()).toBeOnTheScreen();
  expect(getAccountKeys(services)).toEqual([]);
});

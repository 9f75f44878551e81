import { act, screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../../dev/seed/testAccounts';
import { createTrip, createProfile } from '../../../tests/support/factories';
import { renderApp, TEST_USER } from '../../../tests/support/renderApp';

const NEW_EMAIL = 'new.driver@example.com';

const getButton = (name) => screen.getByRole('button', { name });

async function submitCredentials(user, email, password) {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), password);
  await user.press(getButton('Sign in or create account'));
}

function getSignedInUser({ auth }) {
  const listener = jest.fn();
  auth.subscribe(listener)();
  return listener.mock.calls[0][0];
}

test('shows the disclaimer before sign-in', async () => {
  await renderApp({ signedIn: false });

  expect(screen.getByText(/^Independent and unofficial/)).toBeOnTheScreen();
});

describe('signing in', () => {
  test('leads to Home, ignoring spaces and capitals in the address', async () => {
    const { user } = await renderApp({ signedIn: false });

    await submitCredentials(user, ` ${TEST_USER.email.toUpperCase()} `, TEST_PASSWORD);

    expect(await screen.findByText('USA Entry')).toBeOnTheScreen();
  });

  test('names the missing fields', async () => {
    const { user } = await renderApp({ signedIn: false });

    await user.press(getButton('Sign in or create account'));

    expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a password.')).toBeOnTheScreen();
  });

  test('refuses an address without a top-level domain', async () => {
    const { user } = await renderApp({ signedIn: false });

    await submitCredentials(user, 'alex@gmail', TEST_PASSWORD);

    expect(screen.getByText(/^Enter a full address/)).toBeOnTheScreen();
  });

  test.each([
    ['network', /^No connection/],
    ['tooManyAttempts', /^Too many attempts/],
    ['accountDisabled', /^This account has been turned off/],
  ])('explains the failure %s', async (failure, message) => {
    const { services, user } = await renderApp({ signedIn: false });
    services.auth.failure = failure;

    await submitCredentials(user, TEST_USER.email, TEST_PASSWORD);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('reports an unexpected error', async () => {
    const { services, user } = await renderApp({ signedIn: false });
    const error = new Error('auth/operation-not-allowed');
    jest.spyOn(services.auth, 'signIn').mockRejectedValue(error);

    await submitCredentials(user, TEST_USER.email, TEST_PASSWORD);

    expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
    expect(services.crashReporter.reportedErrors).toEqual([error]);
  });

  test('reveals the password on request', async () => {
    const { user } = await renderApp({ signedIn: false });
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await user.press(getButton('Show password'));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('an address and password that match no account', () => {
  test('create the account after the address is confirmed', async () => {
    const { services, user } = await renderApp({ signedIn: false });

    await submitCredentials(user, NEW_EMAIL, TEST_PASSWORD);
    expect(screen.getByText(NEW_EMAIL)).toBeOnTheScreen();
    await user.press(getButton('Create account'));

    expect(getSignedInUser(services).email).toBe(NEW_EMAIL);
  });

  test('create nothing when the user goes back to fix a typo', async () => {
    const { services, user } = await renderApp({ signedIn: false });

    await submitCredentials(user, NEW_EMAIL, TEST_PASSWORD);
    await user.press(getButton('Try again'));

    expect(getSignedInUser(services)).toBeNull();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(NEW_EMAIL);
  });

  test('create nothing with a short password', async () => {
    const { user } = await renderApp({ signedIn: false });

    await submitCredentials(user, NEW_EMAIL, '1234567');
    await user.press(getButton('Create account'));

    expect(screen.getByText(/at least 8 characters/)).toBeOnTheScreen();
  });

  test('turn out to be a wrong password when the address is in use', async () => {
    const { user } = await renderApp({ signedIn: false });

    await submitCredentials(user, TEST_USER.email, 'wrong-password');
    await user.press(getButton('Create account'));

    expect(screen.getByText(/^This address already has an account/)).toBeOnTheScreen();
  });
});

describe('Google', () => {
  test('signs in', async () => {
    const { services, user } = await renderApp({ signedIn: false });

    await user.press(getButton('Continue with Google'));

    expect(getSignedInUser(services).displayName).toBe('Google User');
  });

  test.each([
    ['cancelled', /^Google sign-in was cancelled/],
    ['failed', /^Google sign-in didn’t work/],
  ])('says when the sign-in is %s', async (status, message) => {
    const { services, user } = await renderApp({ signedIn: false });
    services.googleSignIn.result = { status };

    await user.press(getButton('Continue with Google'));

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('has no button without a client ID', async () => {
    await renderApp({ signedIn: false, services: { googleSignIn: null } });

    expect(getButton('Sign in or create account')).toBeOnTheScreen();
    expect(screen.queryByText('Continue with Google')).toBeNull();
  });
});

test('a refused token refresh leads to Welcome and leaves local data untouched', async () => {
  const records = { profile: [createProfile()], trips: [createTrip({ note: 'Kept locally' })] };
  const { services } = await renderApp({ records });

  await act(async () => services.auth.setUser(null));

  expect(getButton('Sign in or create account')).toBeOnTheScreen();
  expect([...services.storage.values.values()].join()).toContain('Kept locally');
});

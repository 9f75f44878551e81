import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/renderApp';

const getButton = (name) => screen.getByRole('button', { name });

async function openPasswordReset(typedEmail) {
  const app = await renderApp({ signedIn: false });
  await app.user.paste(screen.getByLabelText('Email'), typedEmail);
  await app.user.press(getButton('Forgot password?'));
  return app;
}

test('sends the link to the address typed on Welcome', async () => {
  const { services, user } = await openPasswordReset('Alex@example.com');

  await user.press(getButton('Send reset link'));

  expect(services.auth.passwordResetEmails).toEqual(['alex@example.com']);
  expect(screen.getByText(/^If alex@example.com has an account/)).toBeOnTheScreen();
});

test('sends nothing to an invalid address', async () => {
  const { services, user } = await openPasswordReset('alex');

  await user.press(getButton('Send reset link'));

  expect(screen.getByText(/^Enter a full address/)).toBeOnTheScreen();
  expect(services.auth.passwordResetEmails).toEqual([]);
});

test('says when there is no connection', async () => {
  const { services, user } = await openPasswordReset('alex@example.com');
  services.auth.failure = 'network';

  await user.press(getButton('Send reset link'));

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
});

test('leads back to sign-in', async () => {
  const { user } = await openPasswordReset('alex@example.com');

  await user.press(getButton('Send reset link'));
  await user.press(getButton('Back to sign-in'));

  expect(getButton('Sign in or create account')).toBeOnTheScreen();
});

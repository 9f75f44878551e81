import type { Page } from 'playwright-core';

import { TEST_ACCOUNTS, TEST_PASSWORD } from '../../seed/testAccounts';
import type { Scenario } from '../scenario';
import { pressButton } from '../steps';

const SIGNED_OUT = { isSignedOut: true };

function failAuthRequests(page: Page) {
  return page.evaluate(() => void (window.fakeServices.auth.failure = 'network'));
}

async function submitCredentials(page: Page, email: string, password = TEST_PASSWORD) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in or create account');
}

async function openPasswordReset(page: Page) {
  await page.getByLabel('Email').fill(TEST_ACCOUNTS.traveller.email);
  await pressButton(page, 'Forgot password?');
  await page.getByText('Send reset link').waitFor();
}

async function openDeleteAccount(page: Page) {
  await page.getByText('More', { exact: true }).click();
  await page.getByText('Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
}

async function failDeletion(page: Page) {
  await openDeleteAccount(page);
  await failAuthRequests(page);
  await pressButton(page, 'Delete my account');
  await page.getByText('Deletion didn’t finish').waitFor();
}

/** Makes the next screen throw once as it mounts, and silences React's log of that error. */
const CRASH_NEXT_SCREEN_SCRIPT = `
  console.error = () => {};
  window.fakeServices.appShell.hideSplashScreen = () => {
    window.fakeServices.appShell.hideSplashScreen = () => {};
    throw new Error('Scenario crash');
  };
  undefined;
`;

export const scenarios: Scenario[] = [
  { name: 'welcome', start: SIGNED_OUT, steps: (page) => page.getByLabel('Email').waitFor() },
  {
    name: 'welcome-invalid',
    start: SIGNED_OUT,
    async steps(page) {
      await submitCredentials(page, 'alex@gmail', '');
      await page.getByText('Enter a password.').waitFor();
    },
  },
  {
    name: 'welcome-offline',
    start: SIGNED_OUT,
    async steps(page) {
      await page.getByLabel('Email').waitFor();
      await failAuthRequests(page);
      await submitCredentials(page, TEST_ACCOUNTS.traveller.email);
      await page.getByText('No connection').waitFor();
    },
  },
  {
    name: 'welcome-create-account',
    start: SIGNED_OUT,
    async steps(page) {
      await submitCredentials(page, 'a.long.new.address@example.com');
      await page.getByText('Create a new account?').waitFor();
    },
  },
  { name: 'password-reset', start: SIGNED_OUT, steps: openPasswordReset },
  {
    name: 'password-reset-sent',
    start: SIGNED_OUT,
    async steps(page) {
      await openPasswordReset(page);
      await pressButton(page, 'Send reset link');
      await page.getByText('Check your email').waitFor();
    },
  },
  { name: 'delete-account', steps: openDeleteAccount },
  { name: 'delete-account-offline', start: { isOffline: true }, steps: openDeleteAccount },
  {
    name: 'delete-account-progress',
    async steps(page) {
      await openDeleteAccount(page);
      await page.evaluate(
        'window.fakeServices.auth.deleteAccount = () => new Promise(() => {}); 0',
      );
      await pressButton(page, 'Delete my account');
      await page.getByText('Deleting your account').waitFor();
    },
  },
  { name: 'delete-account-failed', steps: failDeletion },
  {
    name: 'delete-account-unconfirmed',
    async steps(page) {
      await failDeletion(page);
      await pressButton(page, 'Sign out anyway');
      await page.getByText('couldn’t confirm').waitFor();
    },
  },
  {
    name: 'crash-recovery',
    start: SIGNED_OUT,
    async steps(page) {
      await page.getByLabel('Email').waitFor();
      await page.evaluate(CRASH_NEXT_SCREEN_SCRIPT);
      await pressButton(page, 'Forgot password?');
      await page.getByText('Something went wrong').waitFor();
    },
  },
];

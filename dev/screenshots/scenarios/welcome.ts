import type { Page } from 'playwright-core';

import type { Scenario } from '../scenario';

const start = { isSignedOut: true };

function getSubmitButton(page: Page) {
  return page.getByRole('button', { name: 'Sign in or create account' });
}

async function submitCredentials(page: Page) {
  await page.getByLabel('Email', { exact: true }).fill('someone.new@example.com');
  await page.getByLabel('Password', { exact: true }).fill('a-long-password');
  await getSubmitButton(page).click();
}

export const scenarios: Scenario[] = [
  {
    name: 'welcome',
    start,
    steps: (page) => getSubmitButton(page).waitFor(),
  },
  {
    name: 'welcome-empty-fields',
    start,
    async steps(page) {
      await getSubmitButton(page).click();
      await page.getByText('Enter your email address.').waitFor();
    },
  },
  {
    name: 'welcome-offline',
    start,
    async steps(page) {
      await page.evaluate(() => (window.fakeServices.auth.failure = 'network'));
      await submitCredentials(page);
      await page.getByText('No connection.').waitFor();
    },
  },
  {
    name: 'welcome-new-account',
    start,
    async steps(page) {
      await submitCredentials(page);
      await page.getByText('Create a new account?').waitFor();
    },
  },
  {
    name: 'welcome-password-reset',
    start,
    async steps(page) {
      await page.getByRole('button', { name: 'Forgot password?' }).click();
      await page.getByText('Forgot your password?').waitFor();
    },
  },
];

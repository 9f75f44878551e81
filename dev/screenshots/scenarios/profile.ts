import type { Page } from 'playwright-core';

import type { Scenario, ScenarioStart } from '../scenario';
import { fillField, openTab, pressButton, scrollToText, waitForText } from '../steps';

function openFromMore(rowTitle: string) {
  return async (page: Page) => {
    await openTab(page, 'More');
    await pressButton(page, rowTitle);
  };
}

function showStartState(name: string, start: ScenarioStart, text: string): Scenario {
  return { name, start, steps: (page) => waitForText(page, text) };
}

export const scenarios: Scenario[] = [
  showStartState('setup', { account: 'new' }, 'Set up your count'),
  {
    name: 'setup-outside',
    start: { account: 'new' },
    async steps(page) {
      await fillField(page, 'Permanent resident since', '20250114');
      await page.getByRole('switch').click();
      await pressButton(page, 'Add a period');
      await pressButton(page, 'Start counting');
      await scrollToText(page, 'Remove period 1');
    },
  },
  { name: 'more', steps: (page) => openTab(page, 'More') },
  { name: 'profile', steps: openFromMore('Permanent resident since') },
  { name: 'about', steps: openFromMore('About and disclaimer') },
  { name: 'appearance', steps: openFromMore('Appearance') },
  {
    name: 'sign-out-unsynced',
    start: { isOffline: true },
    async steps(page) {
      await pressButton(page, 'USA Entry');
      await openFromMore('Sign out')(page);
    },
  },
  showStartState(
    'first-pull-loading',
    { isFirstPullPending: true, remoteMode: 'UNRESPONSIVE' },
    'Loading your records',
  ),
  showStartState('first-pull-offline', { isFirstPullPending: true, isOffline: true }, 'offline'),
  showStartState(
    'first-pull-failed',
    { isFirstPullPending: true, remoteMode: 'FAILING' },
    'Couldn’t load your records',
  ),
  showStartState('read-error', { storageFailure: 'read' }, 'Couldn’t open your records'),
  {
    name: 'read-error-retried',
    start: { storageFailure: 'read' },
    async steps(page) {
      await pressButton(page, 'Retry');
      await waitForText(page, 'Download my records again');
    },
  },
  {
    name: 'read-error-confirm',
    start: { storageFailure: 'read' },
    async steps(page) {
      await pressButton(page, 'Retry');
      await pressButton(page, 'Download my records again');
      await waitForText(page, 'Replace the records on this phone?');
    },
  },
];

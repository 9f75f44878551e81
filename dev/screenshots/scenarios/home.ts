import type { Page } from 'playwright-core';

import { createTravellerHistory } from '../../seed/travellerHistory';
import { SCENARIO_NOW, type Scenario } from '../scenario';

const { profile } = createTravellerHistory(SCENARIO_NOW);

function getExitButton(page: Page) {
  return page.getByRole('button', { name: 'USA Entry' });
}

function waitForHome(page: Page) {
  return getExitButton(page).waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'home', steps: waitForHome },
  { name: 'home-driver', start: { account: 'driver' }, steps: waitForHome },
  {
    name: 'home-no-trips',
    start: { account: 'new', records: { profile: [profile] } },
    steps: (page) => page.getByText('Add your past trips').waitFor(),
  },
  {
    name: 'home-met',
    start: {
      records: { profile: [{ ...profile, prStartDate: '2022-06-01', temporaryStartDate: null }] },
    },
    steps: (page) => page.getByText('Day requirement met').first().waitFor(),
  },
  {
    name: 'home-tapped-offline',
    start: { isOffline: true },
    async steps(page) {
      await getExitButton(page).click();
      await page.getByText('USA entry saved').waitFor();
    },
  },
  {
    name: 'home-location-denied',
    start: { locationMode: 'denied' },
    async steps(page) {
      await getExitButton(page).click();
      await page.getByText('Saved without location').waitFor();
    },
  },
];

import type { Page } from 'playwright-core';

import { createScenarioProfile, createScenarioTrip } from '../records';
import type { Scenario } from '../scenario';
import { fillField, openTab, pressButton, waitForText } from '../steps';

async function openNewTrip(page: Page) {
  await openTab(page, 'Trips');
  await pressButton(page, 'Add trip');
}

async function enterTrip(page: Page, departureDate: string, returnDate: string) {
  await openNewTrip(page);
  await fillField(page, 'Departure date', departureDate);
  await fillField(page, 'Return date', returnDate);
}

async function openNewestCrossing(page: Page) {
  await openTab(page, 'Trips');
  await pressButton(page, 'Left Jan');
}

export const scenarios: Scenario[] = [
  {
    name: 'trips',
    async steps(page) {
      await openTab(page, 'Trips');
      await waitForText(page, 'January 2027');
    },
  },
  {
    name: 'trips-empty',
    start: { account: 'new', records: { profile: [createScenarioProfile({})] } },
    steps: (page) => openTab(page, 'Trips'),
  },
  { name: 'trip-new', steps: (page) => enterTrip(page, '20260501', '20260505') },
  { name: 'trip-edit', steps: (page) => pressButton(page, 'Last trip') },
  { name: 'trip-overlap', steps: (page) => enterTrip(page, '20261120', '20261125') },
  {
    name: 'trip-invalid',
    async steps(page) {
      await enterTrip(page, '20260231', '20280101');
      await page.getByRole('button', { name: 'Save', exact: true }).click();
    },
  },
  {
    name: 'trip-discard',
    async steps(page) {
      await enterTrip(page, '20260501', '20260505');
      await page.getByRole('button', { name: 'Back', exact: true }).click();
      await waitForText(page, 'Discard your changes?');
    },
  },
  ...Object.entries({
    'trip-countries': 'Destination',
    'trip-reason': 'Reason',
    'trip-date-picker': 'Pick from calendar',
    'trip-time-picker': 'Pick from clock',
  }).map(([name, buttonName]): Scenario => ({
    name,
    async steps(page) {
      await openNewTrip(page);
      await pressButton(page, buttonName);
    },
  })),
  { name: 'crossing', steps: openNewestCrossing },
  {
    name: 'crossing-no-location',
    start: { locationMode: 'denied' },
    async steps(page) {
      await pressButton(page, 'USA Entry');
      await openNewestCrossing(page);
    },
  },
  {
    name: 'overlapping-trips',
    start: { records: { trips: [createScenarioTrip('2027-01-05', '2027-01-09')] } },
    steps: (page) => pressButton(page, 'Review'),
  },
];

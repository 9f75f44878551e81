import { createScenarioProfile, createScenarioTrip } from '../records';
import type { Scenario } from '../scenario';
import { fillField, pressButton, scrollToText, waitForText } from '../steps';

export const scenarios: Scenario[] = [
  { name: 'home', steps: (page) => waitForText(page, 'In Canada') },
  {
    name: 'home-driver',
    start: { account: 'driver' },
    steps: (page) => waitForText(page, 'In Canada'),
  },
  { name: 'home-scrolled', steps: (page) => scrollToText(page, 'Absences in the last 5 years') },
  {
    name: 'home-tap-offline',
    start: { isOffline: true },
    async steps(page) {
      await pressButton(page, 'USA Entry');
      await waitForText(page, 'USA entry saved');
    },
  },
  {
    name: 'home-location-denied',
    start: { locationMode: 'denied' },
    async steps(page) {
      await pressButton(page, 'USA Entry');
      await waitForText(page, 'Saved without location');
    },
  },
  {
    name: 'home-double-tap',
    async steps(page) {
      await pressButton(page, 'USA Entry');
      await pressButton(page, 'Canada Return');
      await waitForText(page, 'Ignored as a double tap');
    },
  },
  {
    name: 'home-past-trips',
    start: { account: 'new' },
    async steps(page) {
      await fillField(page, 'Permanent resident since', '20250114');
      await pressButton(page, 'Start counting');
      await waitForText(page, 'Add your past trips');
    },
  },
  {
    name: 'home-met',
    start: {
      records: {
        profile: [createScenarioProfile({ prStartDate: '2023-09-01', temporaryStartDate: null })],
      },
    },
    steps: (page) => waitForText(page, 'Day requirement met'),
  },
  {
    name: 'home-long-wait',
    start: {
      records: {
        profile: [createScenarioProfile({ prStartDate: '2020-01-01', temporaryStartDate: null })],
        trips: [createScenarioTrip('2023-02-01', '2025-02-01')],
      },
    },
    steps: (page) => scrollToText(page, 'The wait is'),
  },
  {
    name: 'home-not-reachable',
    start: {
      records: {
        profile: [
          createScenarioProfile({
            excludedPeriods: [{ startDate: '2026-01-01', endDate: '2031-12-31' }],
          }),
        ],
      },
    },
    steps: (page) => waitForText(page, 'Not reachable within 6 years'),
  },
  {
    name: 'home-write-error',
    start: { storageFailure: 'write', isOffline: true },
    async steps(page) {
      await pressButton(page, 'USA Entry');
      await waitForText(page, 'Not saved on this phone');
    },
  },
  {
    name: 'home-not-synced',
    start: { remoteMode: 'FAILING' },
    async steps(page) {
      await pressButton(page, 'USA Entry');
      await waitForText(page, 'Not synced');
    },
  },
  {
    name: 'home-overlap',
    start: { records: { trips: [createScenarioTrip('2027-01-05', '2027-01-09')] } },
    steps: (page) => waitForText(page, 'Two trips overlap'),
  },
];

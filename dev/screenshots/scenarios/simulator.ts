import type { Page } from 'playwright-core';

import { createScenarioProfile, createScenarioTrip } from '../records';
import type { Scenario, ScenarioStart } from '../scenario';
import { fillField, openTab, pressButton, scrollToText, waitForText } from '../steps';

function createPlan(startDate: string, endDate: string, label: string) {
  return { id: `scenario-plan-${startDate}`, startDate, endDate, label };
}

const PLANS = [
  createPlan('2027-03-12', '2027-03-21', 'March break'),
  createPlan('2027-06-01', '2027-07-16', 'Summer with family'),
];
const WITH_PLANS: ScenarioStart = { records: { plannedTrips: PLANS } };
const WITH_STARTED_PLAN = [createPlan('2027-01-09', '2027-01-30', 'Conference and holiday')];
const WITH_EXCLUDED_PERIOD: ScenarioStart = {
  records: {
    profile: [
      createScenarioProfile({
        temporaryStartDate: '2021-06-01',
        excludedPeriods: [{ startDate: '2024-04-01', endDate: '2024-08-15' }],
      }),
    ],
  },
};

function createSimulatorScenario(name: string, start: ScenarioStart, text: string): Scenario {
  return {
    name,
    start,
    async steps(page) {
      await openTab(page, 'Simulator');
      await scrollToText(page, text);
    },
  };
}

function createCountScenario(name: string, start: ScenarioStart, text: string): Scenario {
  return {
    name,
    start,
    async steps(page) {
      await pressButton(page, 'How this is counted');
      await scrollToText(page, text);
    },
  };
}

function createApplicationScenario(name: string, date: string, text: string): Scenario {
  return {
    name,
    start: WITH_PLANS,
    async steps(page) {
      await openTab(page, 'Simulator');
      await pressButton(page, 'I want to apply on this date');
      await fillField(page, 'I want to apply on', date);
      await waitForText(page, text);
    },
  };
}

async function enterPlan(page: Page, startDate: string, endDate: string) {
  await openTab(page, 'Simulator');
  await pressButton(page, 'Plan a trip');
  await fillField(page, 'Start date', startDate);
  await fillField(page, 'End date', endDate);
}

async function openCalendar(page: Page) {
  await openTab(page, 'Trips');
  await openTab(page, 'Calendar');
}

export const scenarios: Scenario[] = [
  createSimulatorScenario('simulator-plans', WITH_PLANS, 'days later'),
  createSimulatorScenario('simulator-scrolled', WITH_PLANS, 'See how long'),
  createSimulatorScenario('simulator-empty', {}, 'no trips planned'),
  createSimulatorScenario(
    'simulator-shortfall',
    {
      account: 'new',
      records: {
        profile: [createScenarioProfile({ prStartDate: '2020-01-01', temporaryStartDate: null })],
        trips: [createScenarioTrip('2024-06-01', '2026-02-01')],
        plannedTrips: [createPlan('2027-05-01', '2027-12-20', 'Contract abroad')],
      },
    },
    'Your plans take you back under',
  ),
  createSimulatorScenario(
    'simulator-not-reachable',
    { records: { plannedTrips: [createPlan('2027-02-01', '2031-06-01', '')] } },
    'Without plans',
  ),
  createSimulatorScenario(
    'simulator-open-trip',
    {
      records: { trips: [createScenarioTrip('2027-01-09', null)], plannedTrips: WITH_STARTED_PLAN },
    },
    'Expected return',
  ),
  {
    name: 'plan-editor-preview',
    async steps(page) {
      await enterPlan(page, '2027-04-01', '2027-05-02');
      await waitForText(page, '30 days later');
    },
  },
  {
    name: 'plan-editor-error',
    async steps(page) {
      await enterPlan(page, '2027-01-05', '2027-01-02');
      await pressButton(page, 'Save');
      await waitForText(page, 'The end date is before');
    },
  },
  createApplicationScenario('application-date-empty', '', 'Choose your date'),
  createApplicationScenario('application-date-met', '2028-01-15', 'Up to'),
  createApplicationScenario('application-date-short', '2027-09-01', 'Not enough days'),
  createCountScenario('count-sum', WITH_EXCLUDED_PERIOD, 'Your five-year window'),
  createCountScenario('count-dates', WITH_EXCLUDED_PERIOD, 'Safety margin'),
  createCountScenario('count-residency', {}, 'Some days abroad can count'),
  {
    name: 'calendar-month',
    start: { records: { plannedTrips: [createPlan('2027-01-21', '2027-01-26', 'Ski week')] } },
    async steps(page) {
      await openCalendar(page);
      await waitForText(page, 'January 2027');
    },
  },
  {
    name: 'calendar-shared-day',
    start: { records: { trips: [createScenarioTrip('2027-01-08', '2027-01-09')] } },
    async steps(page) {
      await openCalendar(page);
      await pressButton(page, 'January 8, 2027');
      await waitForText(page, 'left at');
    },
  },
];

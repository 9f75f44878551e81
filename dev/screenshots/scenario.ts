import type { Page } from 'playwright-core';

import type { DateTime } from '@/domain/dates';

import type { FakeServices } from '../fakes/createFakeServices';
import type { LocationMode } from '../fakes/fakeLocation';
import type { Records, TestAccountName } from '../seed/testAccounts';

export const SCENARIO_TIME_ZONE = 'America/Toronto';
export const SCENARIO_NOW: DateTime = '2027-01-10T09:41:00-05:00';

/** The state in which the app starts. It is serialized into the page. */
export interface ScenarioStart {
  /** Defaults to `traveller`. */
  account?: TestAccountName;
  /** The account still exists, so the steps can sign in. */
  isSignedOut?: boolean;
  /** The records are on the server only, as on a new phone. */
  isFirstPullPending?: boolean;
  /** Added to the account's records. A record with the same id replaces the account's. */
  records?: Records;
  /** The clock is frozen at this time. Defaults to `SCENARIO_NOW`. */
  now?: DateTime;
  isOffline?: boolean;
  storageFailure?: 'read' | 'write';
  remoteMode?: Parameters<FakeServices['remoteDatabase']['setMode']>[0];
  locationMode?: LocationMode;
  /** The phone's text size, as layouts read it. */
  fontScale?: number;
}

export interface Scenario {
  /** Unique among all features. */
  name: string;
  start?: ScenarioStart;
  /**
   * Drives the app to the state to capture and waits until that state is visible.
   * Inside `page.evaluate`, `window.fakeServices` holds the fakes.
   */
  steps: (page: Page) => Promise<unknown>;
}

declare global {
  interface Window {
    scenarioStart?: ScenarioStart;
    fakeServices: FakeServices;
  }
}

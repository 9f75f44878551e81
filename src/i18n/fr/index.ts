import type { en } from '../en';
import * as account from './account';
import * as common from './common';
import * as documents from './documents';
import * as home from './home';
import * as importTrips from './importTrips';
import * as more from './more';
import * as practice from './practice';
import * as profile from './profile';
import * as simulator from './simulator';
import * as sync from './sync';
import * as trips from './trips';

export const fr: typeof en = {
  ...account,
  ...common,
  ...documents,
  ...home,
  ...importTrips,
  ...more,
  ...practice,
  ...profile,
  ...simulator,
  ...sync,
  ...trips,
};

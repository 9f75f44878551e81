import * as account from './account';
import * as common from './common';
import * as home from './home';
import * as more from './more';
import * as profile from './profile';
import * as sync from './sync';
import * as trips from './trips';

export const en = { ...account, ...common, ...home, ...more, ...profile, ...sync, ...trips };

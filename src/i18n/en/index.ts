import { account } from './account';
import { common, formats, tabs, validation } from './common';

export const en = { account, common, formats, tabs, validation };

import type { AuthUser } from '@/services/auth';
import type { AccountSession } from '@/store/accountSession';

import { createRequiredContext } from './createRequiredContext';

export const [AccountSessionContext, useAccountSession] =
  createRequiredContext<AccountSession>('AccountSessionContext');

export const [AuthUserContext, useAuthUser] = createRequiredContext<AuthUser>('AuthUserContext');

import { DEFAULT_USER_SETTINGS, MAX_DISPLAY_NAME_LENGTH, type User } from '@/domain/records/user';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/records/selectors';

import { useAuthUser } from './useAccountSession';
import { useServices } from './useServices';

/** Returns a function that gives the stored user record, or a new one if none is stored. */
export function useGetUser(): () => User {
  const { clock } = useServices();
  const { id, email, displayName } = useAuthUser();
  const storedUser = useAppSelector(selectUser);

  return () =>
    storedUser ?? {
      ...DEFAULT_USER_SETTINGS,
      id,
      email,
      displayName: displayName.slice(0, MAX_DISPLAY_NAME_LENGTH),
      createdAt: clock.getLocalNow(),
    };
}

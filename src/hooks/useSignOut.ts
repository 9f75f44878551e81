import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useToast } from './useToast';

export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { auth } = useServices();
  const showToast = useToast();

  return () => {
    // A toast's action would outlive the account that it belongs to.
    showToast(null);
    auth.signOut().catch(() => showToast({ message: t('more.signOutFailed') }));
  };
}

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useServices } from '@/hooks/useServices';
import { erasePendingAccounts } from '@/store/accountDeletion';

/** Erases the accounts that were signed out during their deletion, and says so if there were any. */
export function UnconfirmedDeletionNotice() {
  const { t } = useTranslation();
  const services = useServices();
  const [hasErasedAccount, setHasErasedAccount] = useState(false);

  useEffect(() => {
    erasePendingAccounts(services).then(setHasErasedAccount, (error) =>
      services.crashReporter.reportError(error),
    );
  }, [services]);

  return hasErasedAccount && <Notice message={t('account.deletion.unconfirmed')} />;
}

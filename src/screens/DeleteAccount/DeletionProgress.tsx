import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { useAccountSession, useAuthUser } from '@/hooks/useAccountSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { deleteAccount } from '@/store/accountDeletion';

/** Runs the deletion when it mounts, and again on Retry. */
export function DeletionProgress() {
  const { t } = useTranslation();
  const services = useServices();
  const session = useAccountSession();
  const { id: userId } = useAuthUser();
  const showToast = useToast();
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(t(`account.deletion.${hasFailed ? 'failedTitle' : 'progressTitle'}`));

  useEffect(() => {
    if (hasFailed) return;
    deleteAccount(userId, session, services).then(
      (result) => {
        if (result === 'deleted') showToast({ message: t('account.deletion.done') });
        else setHasFailed(true);
      },
      (error) => {
        services.crashReporter.reportError(error);
        setHasFailed(true);
      },
    );
  }, [hasFailed, services, session, showToast, t, userId]);

  return (
    <Screen>
      {hasFailed ? (
        <StateMessage
          icon="cloud-alert-outline"
          title={t('account.deletion.failedTitle')}
          message={t('account.deletion.failedMessage')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={() => setHasFailed(false)} />
          <Button
            variant="text"
            label={t('account.deletion.signOut')}
            onPress={() => void services.auth.signOut()}
          />
        </StateMessage>
      ) : (
        <StateMessage
          title={t('account.deletion.progressTitle')}
          message={t('account.deletion.progressMessage')}
        />
      )}
    </Screen>
  );
}

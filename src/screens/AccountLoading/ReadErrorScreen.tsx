import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { useSignOut } from '@/hooks/useSignOut';

export type ReadFailure = 'READ_FAILED' | 'RETRY_FAILED' | 'RECOVERY_FAILED' | 'NEWER_FORMAT';

interface ReadErrorScreenProps {
  failure: ReadFailure;
  onRetry: () => void;
  /** Called after the user has confirmed that unsynced changes can be lost. */
  onRecover: () => void;
}

export function ReadErrorScreen({ failure, onRetry, onRecover }: ReadErrorScreenProps) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const canRecover = failure === 'RETRY_FAILED' || failure === 'RECOVERY_FAILED';

  function confirmRecovery() {
    setIsConfirming(false);
    onRecover();
  }

  return (
    <Screen>
      <StateMessage
        icon="database-alert-outline"
        title={t('storage.readFailedTitle')}
        message={t(`storage.readFailedMessage.${failure}`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        {canRecover && (
          <Button
            variant="text"
            label={t('storage.recovery.action')}
            onPress={() => setIsConfirming(true)}
          />
        )}
        <Button variant="text" label={t('more.signOut')} onPress={signOut} />
      </StateMessage>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('storage.recovery.confirmTitle')}
        message={t('storage.recovery.confirmMessage')}
        confirmLabel={t('storage.recovery.confirm')}
        onConfirm={confirmRecovery}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListRow } from '@/components/ListRow';
import { useSignOut } from '@/hooks/useSignOut';
import { useAppSelector } from '@/store/hooks';
import { selectHasWriteError } from '@/store/persistence';
import { selectSyncStatus } from '@/store/sync';

export function SignOutRow() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { unsyncedCount } = useAppSelector(selectSyncStatus);
  const hasWriteError = useAppSelector(selectHasWriteError);
  const [isConfirming, setIsConfirming] = useState(false);

  function getMessage(): string {
    if (unsyncedCount === 0) return t('more.signOutMessage');
    if (hasWriteError) return t('more.signOutUnsaved');
    return t('more.signOutUnsynced', { count: unsyncedCount });
  }

  return (
    <>
      <ListRow
        icon="logout"
        color="onSurface"
        title={t('more.signOut')}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('more.signOutTitle')}
        message={getMessage()}
        confirmLabel={t('more.signOut')}
        onConfirm={() => {
          setIsConfirming(false);
          signOut();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

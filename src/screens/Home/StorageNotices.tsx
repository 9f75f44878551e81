import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { retryWrite, selectHasWriteError } from '@/store/persistence';
import { requestSync, selectSyncStatus } from '@/store/sync';

/** Says when records are not on the phone or not on the server. The first is the more urgent. */
export function StorageNotices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasWriteError = useAppSelector(selectHasWriteError);
  const hasSyncError = useAppSelector((state) => selectSyncStatus(state).kind === 'FAILED');

  if (hasWriteError) {
    return (
      <Notice
        tone="error"
        title={t('storage.writeFailedTitle')}
        message={t('storage.writeFailedMessage')}
        actions={[{ label: t('common.retry'), onPress: () => void dispatch(retryWrite()) }]}
      />
    );
  }
  if (hasSyncError) {
    return (
      <Notice
        tone="warning"
        icon="cloud-alert-outline"
        message={t('sync.explanation.FAILED')}
        actions={[{ label: t('common.retry'), onPress: () => dispatch(requestSync()) }]}
      />
    );
  }
  return null;
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/store/hooks';
import { selectLastImportedTrips } from '@/store/import/importTrips';

import { useUndoImport } from './useUndoImport';

export function LastImportNotice() {
  const { t } = useTranslation();
  const undoImport = useUndoImport();
  const count = useAppSelector(selectLastImportedTrips).length;
  const [isConfirming, setIsConfirming] = useState(false);
  if (count === 0) return null;

  return (
    <>
      <Notice
        tone="success"
        title={t('importTrips.lastImport.title')}
        message={t('importTrips.lastImport.message', { count })}
        actions={[
          { label: t('importTrips.lastImport.undo'), onPress: () => setIsConfirming(true) },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('importTrips.lastImport.confirmTitle')}
        message={t('importTrips.lastImport.confirmMessage', { count })}
        confirmLabel={t('importTrips.lastImport.undo')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          undoImport();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/store/hooks';
import { selectLastImportedTrips, selectUndoableTrips } from '@/store/import/importTrips';

import { useUndoImport } from './useUndoImport';

export function LastImportNotice() {
  const { t } = useTranslation();
  const undoImport = useUndoImport();
  const importedCount = useAppSelector(selectLastImportedTrips).length;
  const undoableCount = useAppSelector(selectUndoableTrips).length;
  const [isConfirming, setIsConfirming] = useState(false);
  if (undoableCount === 0) return null;

  const confirmMessages = [t('importTrips.lastImport.confirmMessage', { count: undoableCount })];
  if (undoableCount < importedCount) {
    confirmMessages.push(
      t('importTrips.lastImport.keptMessage', { count: importedCount - undoableCount }),
    );
  }

  return (
    <>
      <Notice
        tone="success"
        title={t('importTrips.lastImport.title')}
        message={t('importTrips.lastImport.message', { count: importedCount })}
        actions={[
          { label: t('importTrips.lastImport.undo'), onPress: () => setIsConfirming(true) },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('importTrips.lastImport.confirmTitle')}
        message={confirmMessages.join(' ')}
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

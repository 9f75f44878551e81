import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useAppDispatch } from '@/store/hooks';
import { undoLastImport } from '@/store/import/importTrips';

export function useUndoImport(): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return () =>
    void dispatch(undoLastImport()).then((isStored) =>
      showToast({
        message: isStored ? t('importTrips.lastImport.undone') : t('storage.writeFailed'),
      }),
    );
}

import { useTranslation } from 'react-i18next';

import type { RecordChanges } from '@/domain/records/collections';
import { useAppDispatch } from '@/store/hooks';
import { saveRecords } from '@/store/records/saveRecords';

import { useToast } from './useToast';

/** Returns a function that resolves to whether `changes` were stored, and tells the user if not. */
export function useSaveRecords(): (changes: RecordChanges) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return async (changes) => {
    const isStored = await dispatch(saveRecords(changes));
    if (!isStored) showToast({ message: t('storage.writeFailed') });
    return isStored;
  };
}

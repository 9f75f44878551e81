import { useTranslation } from 'react-i18next';

import type { Trip } from '@/domain/records/trip';
import { createTripDeleteChanges, findTripCrossings } from '@/domain/trips/tripChanges';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useToast } from '@/hooks/useToast';
import { useTripText } from '@/hooks/useTripText';
import { useAppSelector } from '@/store/hooks';
import { selectCrossings } from '@/store/records/selectors';

import { ConfirmDialog } from './ConfirmDialog';

interface DeleteTripDialogProps {
  trip: Trip;
  title: string;
  /** Called as soon as the user confirms, before the deletion is stored. */
  onDelete: () => void;
  onCancel: () => void;
}

export function DeleteTripDialog({ trip, title, onDelete, onCancel }: DeleteTripDialogProps) {
  const { t } = useTranslation();
  const { formatTripDates } = useTripText();
  const saveRecords = useSaveRecords();
  const showToast = useToast();
  const allCrossings = useAppSelector(selectCrossings);

  async function deleteTrip() {
    onDelete();
    const crossings = findTripCrossings(trip, allCrossings);
    const isStored = await saveRecords(createTripDeleteChanges({ trip, crossings }));
    if (isStored) showToast({ message: t('tripEditor.deleted') });
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={title}
      message={t('tripEditor.deleteMessage', { dates: formatTripDates(trip) })}
      confirmLabel={t('common.delete')}
      onConfirm={() => void deleteTrip()}
      onCancel={onCancel}
    />
  );
}

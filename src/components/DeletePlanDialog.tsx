import { useTranslation } from 'react-i18next';

import type { PlannedTrip } from '@/domain/records/plannedTrip';
import { useFormatter } from '@/hooks/useFormatter';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useToast } from '@/hooks/useToast';

import { ConfirmDialog } from './ConfirmDialog';

interface DeletePlanDialogProps {
  plan: PlannedTrip;
  /** Called as soon as the user confirms, before the deletion is stored. */
  onDelete?: () => void;
  onCancel: () => void;
}

export function DeletePlanDialog({ plan, onDelete, onCancel }: DeletePlanDialogProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const saveRecords = useSaveRecords();
  const showToast = useToast();

  async function deletePlan() {
    onDelete?.();
    const isStored = await saveRecords({ remove: { plannedTrips: [plan.id] } });
    if (isStored) showToast({ message: t('planEditor.deleted') });
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('planEditor.deleteTitle')}
      message={t('planEditor.deleteMessage', {
        dates: formatDateRange(plan.startDate, plan.endDate),
      })}
      confirmLabel={t('common.delete')}
      onConfirm={() => void deletePlan()}
      onCancel={onCancel}
    />
  );
}

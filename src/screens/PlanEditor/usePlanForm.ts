import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { checkPlanForm, createPlanFromForm, type PlanFormValues } from '@/domain/plans/planForm';
import type { PlannedTrip } from '@/domain/records/plannedTrip';
import { useAppForm } from '@/hooks/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/todaySlice';

export function usePlanForm(original: PlannedTrip | undefined) {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const { formatDateRange } = useFormatter();
  const saveRecords = useSaveRecords();
  const showToast = useToast();
  const today = useAppSelector(selectToday);

  // The id outlives a failed write, so that saving again doesn't create a second plan.
  const [planId] = useState(() => original?.id ?? idGenerator.createId());
  const [initialValues] = useState<PlanFormValues>({
    startDate: original?.startDate ?? '',
    endDate: original?.endDate ?? '',
    label: original?.label ?? '',
  });

  async function savePlan(values: PlanFormValues): Promise<boolean> {
    const plan = createPlanFromForm(values, planId);
    const isStored = await saveRecords({ upsert: { plannedTrips: [plan] } });
    const dates = formatDateRange(plan.startDate, plan.endDate);
    if (isStored) showToast({ message: t('planEditor.saved', { dates }) });
    return isStored;
  }

  const checkValues = (values: PlanFormValues) => checkPlanForm(values, today);
  return { planId, ...useAppForm({ initialValues, checkValues, saveValues: savePlan }) };
}

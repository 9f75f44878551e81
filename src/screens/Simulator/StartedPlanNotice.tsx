import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletePlanDialog } from '@/components/DeletePlanDialog';
import { Notice } from '@/components/Notice';
import { createPlanReplacementChanges } from '@/domain/plans/startedPlan';
import type { PlannedTrip } from '@/domain/records/plannedTrip';
import type { Trip } from '@/domain/records/trip';
import { useFormatter } from '@/hooks/useFormatter';
import { useGetUser } from '@/hooks/useGetUser';
import { useSaveRecords } from '@/hooks/useSaveRecords';
import { useToast } from '@/hooks/useToast';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/todaySlice';
import { selectOpenTrip } from '@/store/trips/selectors';

/** Asks what became of a plan whose start date has passed. */
export function StartedPlanNotice({ plan }: { plan: PlannedTrip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateRange } = useFormatter();
  const saveRecords = useSaveRecords();
  const showToast = useToast();
  const today = useAppSelector(selectToday);
  const getUser = useGetUser();
  const openTrip = useAppSelector(selectOpenTrip);
  const [isDeleting, setIsDeleting] = useState(false);
  const date = formatDate(plan.endDate, 'dayAndMonth');

  async function saveExpectedReturn(trip: Trip) {
    const isStored = await saveRecords(createPlanReplacementChanges(plan, trip, getUser()));
    if (isStored) showToast({ message: t('simulator.startedPlan.returnSaved', { date }) });
  }

  const actions = [
    { label: t('common.delete'), onPress: () => setIsDeleting(true) },
    {
      label: t('simulator.startedPlan.record'),
      onPress: () => navigation.navigate('TripEditor', { plannedTripId: plan.id }),
    },
  ];
  if (openTrip && plan.endDate >= today) {
    actions.push({
      label: t('simulator.startedPlan.useAsReturn', { date }),
      onPress: () => void saveExpectedReturn(openTrip),
    });
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="calendar-alert-outline"
        title={plan.label || t('simulator.untitledPlan')}
        message={t('simulator.startedPlan.message', {
          dates: formatDateRange(plan.startDate, plan.endDate),
        })}
        actions={actions}
      />
      {isDeleting && <DeletePlanDialog plan={plan} onCancel={() => setIsDeleting(false)} />}
    </>
  );
}

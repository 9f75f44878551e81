import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { StateMessage } from '@/components/StateMessage';
import type { RootScreenProps } from '@/navigation/types';
import { useAppSelector } from '@/store/hooks';
import { selectRecordById } from '@/store/records/selectors';

import { PlanForm } from './PlanForm';

export function PlanEditorScreen({ route }: RootScreenProps<'PlanEditor'>) {
  const { t } = useTranslation();
  const planId = route.params?.plannedTripId;
  const plan = useAppSelector((state) =>
    planId === undefined ? undefined : selectRecordById(state, 'plannedTrips', planId),
  );

  if (planId !== undefined && !plan) {
    return (
      <Screen header={<StackHeader title={t('planEditor.editTitle')} />}>
        <StateMessage
          icon="trash-can-outline"
          title={t('planEditor.missingTitle')}
          message={t('tripEditor.missingMessage')}
        />
      </Screen>
    );
  }
  return <PlanForm key={planId} original={plan} />;
}

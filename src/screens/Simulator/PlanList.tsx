import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useAppSelector } from '@/store/hooks';
import { selectUpcomingPlans } from '@/store/presence/selectors';

import { PlanRow } from './PlanRow';

export function PlanList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plans = useAppSelector(selectUpcomingPlans);

  return (
    <>
      <SectionHeader title={t('simulator.plannedTrips')} />
      <RowGroup>
        {plans.length === 0 && (
          <ListRow
            leading={<IconCircle name="airplane" />}
            title={t('simulator.emptyTitle')}
            subtitle={t('simulator.emptyMessage')}
          />
        )}
        {plans.map((plan) => (
          <PlanRow
            key={plan.id}
            plan={plan}
            onPress={() => navigation.navigate('PlanEditor', { plannedTripId: plan.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

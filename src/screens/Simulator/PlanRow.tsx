import { useTranslation } from 'react-i18next';

import { DaysAbsent } from '@/components/DaysAbsent';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { countPlanDaysAbsent } from '@/domain/presence';
import type { PlannedTrip } from '@/domain/records/plannedTrip';
import { useFormatter } from '@/hooks/useFormatter';

export function PlanRow({ plan, onPress }: { plan: PlannedTrip; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  return (
    <ListRow
      leading={<IconCircle name="airplane" />}
      title={plan.label || t('simulator.untitledPlan')}
      subtitle={formatDateRange(plan.startDate, plan.endDate)}
      figure={<DaysAbsent count={countPlanDaysAbsent(plan)} />}
      onPress={onPress}
    />
  );
}

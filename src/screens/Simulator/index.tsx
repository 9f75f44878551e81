import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EstimateDisclaimer } from '@/components/EstimateDisclaimer';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { PresenceChart } from '@/components/PresenceChart';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ShortfallNotices } from '@/components/ShortfallNotices';
import { SimulationTiles } from '@/components/SimulationTiles';
import { TabHeader } from '@/components/TabHeader';
import { simulatePresence } from '@/domain/presence';
import { useAppSelector } from '@/store/hooks';
import { selectProjectionInput, selectStartedPlans } from '@/store/presence/selectors';
import { selectOpenTrip } from '@/store/trips/selectors';

import { ExpectedReturnField } from './ExpectedReturnField';
import { PlanList } from './PlanList';
import { StartedPlanNotice } from './StartedPlanNotice';

export function SimulatorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const input = useAppSelector(selectProjectionInput);
  const startedPlans = useAppSelector(selectStartedPlans);
  const openTrip = useAppSelector(selectOpenTrip);
  // A selector would run inside the dispatch of every tap, since this tab stays mounted.
  const simulation = useMemo(() => simulatePresence(input), [input]);

  return (
    <Screen
      header={<TabHeader title={t('tabs.Simulator')} />}
      floatingButton={{
        icon: 'plus',
        label: t('simulator.planTrip'),
        onPress: () => navigation.navigate('PlanEditor'),
      }}
    >
      <SimulationTiles input={input} simulation={simulation} />
      {openTrip && <ExpectedReturnField key={openTrip.id} tripId={openTrip.id} />}
      {startedPlans.map((plan) => (
        <StartedPlanNotice key={plan.id} plan={plan} />
      ))}
      <ShortfallNotices simulation={simulation} />
      <PresenceChart input={input} simulation={simulation} />
      <EstimateDisclaimer />
      <PlanList />
      <RowGroup>
        <ListRow
          leading={<IconCircle name="calendar-star-outline" />}
          title={t('simulator.applicationDateTitle')}
          subtitle={t('simulator.applicationDateHint')}
          onPress={() => navigation.navigate('ApplicationDate')}
        />
      </RowGroup>
    </Screen>
  );
}

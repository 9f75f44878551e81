import { useTranslation } from 'react-i18next';

import { REQUIRED_DAYS, type ShortfallPeriod, type Simulation } from '@/domain/presence';
import { useFormatter } from '@/hooks/useFormatter';

import { Notice } from './Notice';

/** One warning for each time that the total falls under `REQUIRED_DAYS` after reaching it. */
export function ShortfallNotices({ simulation }: { simulation: Simulation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  function describeCause({ startDate }: ShortfallPeriod): string {
    const occursWithoutPlans = simulation.withoutPlans.shortfallPeriods.some(
      (period) => period.startDate === startDate,
    );
    const cause = occursWithoutPlans ? 'causedOtherwise' : 'causedByPlans';
    return t(`simulator.shortfall.${cause}`, { requiredDays: REQUIRED_DAYS });
  }

  function describePeriod({
    startDate,
    recoveryDate,
    lowestEligibleDays,
  }: ShortfallPeriod): string {
    const values = { startDate: formatDate(startDate), lowestDays: lowestEligibleDays };
    return recoveryDate === null
      ? t('simulator.shortfall.doesNotRecover', values)
      : t('simulator.shortfall.recovers', { ...values, recoveryDate: formatDate(recoveryDate) });
  }

  return simulation.withPlans.shortfallPeriods.map((period) => (
    <Notice
      key={period.startDate}
      tone="warning"
      icon="trending-down"
      title={describeCause(period)}
      message={describePeriod(period)}
    />
  ));
}

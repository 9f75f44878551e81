import { useTranslation } from 'react-i18next';

import type { PresenceInput, Simulation } from '@/domain/presence';
import { useEligibilityDateText } from '@/hooks/useEligibilityDateText';
import { useFormatter } from '@/hooks/useFormatter';

import { InfoTile, TileRow } from './InfoTile';

export interface SimulationProps {
  input: PresenceInput;
  /** The result of `simulatePresence(input)`. */
  simulation: Simulation;
}

/** The eligibility date without and with plans, and the shift between them. */
export function SimulationTiles({ input, simulation }: SimulationProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const formatEligibilityDate = useEligibilityDateText();
  const { withPlans, withoutPlans, shiftDays } = simulation;

  function describeAssumption(): string {
    if (withoutPlans.isRequirementMet) return t('home.byDaysAlone');
    if (input.expectedReturnDate) {
      return t('simulator.ifYouReturnOn', { date: formatDate(input.expectedReturnDate) });
    }
    const isOutside = input.trips.some((trip) => trip.returnAt === null);
    return isOutside ? t('home.ifYouReturnToday') : t('home.ifYouStay');
  }

  function describeShift(): string | undefined {
    if (input.plannedTrips.length === 0) return t('simulator.noPlansYet');
    if (shiftDays === null) return undefined;
    if (shiftDays > 0) return t('simulator.daysLater', { count: shiftDays });
    const [shortfall] = withPlans.shortfallPeriods;
    return shortfall
      ? t('simulator.shortFrom', { date: formatDate(shortfall.startDate) })
      : t('simulator.noDelay');
  }

  return (
    <TileRow>
      <InfoTile
        label={t('simulator.withoutPlans')}
        value={formatEligibilityDate(withoutPlans.eligibilityDate)}
        caption={describeAssumption()}
      />
      <InfoTile
        isHighlighted
        label={t('simulator.withPlans')}
        value={formatEligibilityDate(withPlans.eligibilityDate)}
        caption={describeShift()}
      />
    </TileRow>
  );
}

import { useTranslation } from 'react-i18next';

import { getCountryName } from '@/domain/countries';
import type { TripDates } from '@/domain/presence';
import type { Trip } from '@/domain/records/trip';

import { useFormatter } from './useFormatter';

export function useTripText() {
  const { t, i18n } = useTranslation();
  const { formatDateRange } = useFormatter();

  function formatTripDates({ departureAt, returnAt }: TripDates, options = { showsYear: true }) {
    const dates = formatDateRange(departureAt, returnAt ?? departureAt, options);
    return returnAt === null ? t('trips.ongoingDates', { date: dates }) : dates;
  }

  function formatDestination({ destination }: Pick<Trip, 'destination'>) {
    return getCountryName(destination, i18n.language);
  }

  return { formatTripDates, formatDestination };
}

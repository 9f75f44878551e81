import { toLocalDate } from '@/domain/dates';
import type { Profile } from '@/domain/records/profile';
import type { Trip } from '@/domain/records/trip';

import { createTravellerHistory } from '../seed/travellerHistory';
import { SCENARIO_NOW } from './scenario';

/** Returns the traveller's profile with `changes`. */
export function createScenarioProfile(changes: Partial<Profile>): Profile {
  return { ...createTravellerHistory(toLocalDate(new Date(SCENARIO_NOW))).profile, ...changes };
}

export function createScenarioTrip(departureDate: string, returnDate: string | null): Trip {
  return {
    id: `scenario-trip-${departureDate}`,
    departureAt: `${departureDate}T12:00:00-05:00`,
    returnAt: returnDate && `${returnDate}T12:00:00-05:00`,
    destination: 'US',
    method: 'MANUAL',
    reason: null,
    note: '',
  };
}

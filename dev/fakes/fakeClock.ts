import { toDateTimeInZone } from '@/domain/timeZone';
import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  /** The phone's IANA time zone. Null is the zone of the process. */
  timeZone: string | null;
  setNow(instant: Date | string): void;
  /** Stops the clock at its current time. `setNow` still moves it. */
  freeze(): void;
  /** Returns to the system time and resumes ticking. */
  reset(): void;
}

/** Ticks with `Date.now()`, so advancing Jest's fake timers advances it too. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  let frozenSystemMs: number | null = null;
  const getSystemMs = () => frozenSystemMs ?? Date.now();

  const clock: FakeClock = {
    timeZone: null,
    getLocalNow: () => toDateTimeInZone(clock.now(), clock.timeZone),
    now: () => new Date(getSystemMs() + offsetMs),
    setNow(instant) {
      offsetMs = new Date(instant).getTime() - getSystemMs();
    },
    freeze() {
      frozenSystemMs = getSystemMs();
    },
    reset() {
      offsetMs = 0;
      frozenSystemMs = null;
    },
  };
  return clock;
}

import { toDayNumber, type LocalDate } from '@/domain/dates';
import { getMonthIndex, getMonthRange } from '@/domain/months';
import { REQUIRED_DAYS, type PresenceInput, type Simulation } from '@/domain/presence';

const MIN_DAY_COUNT = 180;
/** The time shown after the last event, as a share of the time before it. */
const TRAILING_SHARE = 0.2;
const MONTH_STEPS = [1, 2, 3, 6, 12];
const MAX_MONTH_STEP = 24;
const TOTAL_STEPS = [25, 50, 100, 200];
const MAX_TOTAL_STEP = 500;
const MAX_TOTAL_INTERVAL_COUNT = 5;

/** `day` counts from today. */
interface ChartPoint {
  day: number;
  total: number;
}

export type ChartData = ReturnType<typeof createChartData>;

/** Omits only the points that lie on the straight line between their neighbours. */
function findCorners(totals: readonly number[]): ChartPoint[] {
  const corners: ChartPoint[] = [];
  totals.forEach((total, day) => {
    const previous = totals[day - 1];
    const next = totals[day + 1];
    if (previous === undefined || next === undefined || total - previous !== next - total) {
      corners.push({ day, total });
    }
  });
  return corners;
}

/** Returns at most about `maxCount` evenly spaced first days of a month, up to `lastDay`. */
export function listMonthTicks(today: LocalDate, lastDay: number, maxCount: number) {
  const monthCount = lastDay / 30;
  const step = MONTH_STEPS.find((months) => monthCount / months <= maxCount) ?? MAX_MONTH_STEP;
  const ticks: { day: number; date: LocalDate }[] = [];
  for (
    let offset = step - (getMonthIndex(today) % step);
    offset <= monthCount + 1;
    offset += step
  ) {
    const date = getMonthRange(today, offset).startDate;
    ticks.push({ day: toDayNumber(date) - toDayNumber(today), date });
  }
  return ticks.filter(({ day }) => day <= lastDay);
}

/** Returns round totals for the grid lines from `minTotal` to `maxTotal`. */
function listTotalTicks(minTotal: number, maxTotal: number): number[] {
  const step =
    TOTAL_STEPS.find((days) => (maxTotal - minTotal) / days <= MAX_TOTAL_INTERVAL_COUNT) ??
    MAX_TOTAL_STEP;
  const ticks: number[] = [];
  for (let total = Math.ceil(minTotal / step) * step; total <= maxTotal; total += step) {
    ticks.push(total);
  }
  return ticks;
}

/** Selects the days to draw: every plan, both eligibility dates and every recovery. */
export function createChartData(input: PresenceInput, { withPlans, withoutPlans }: Simulation) {
  const projectionEnd = withPlans.totalsByDay.length - 1;
  const toDay = (date: LocalDate | null) =>
    date === null ? projectionEnd : toDayNumber(date) - toDayNumber(input.today);

  const lastEventDay = Math.max(
    toDay(withPlans.eligibilityDate),
    toDay(input.expectedReturnDate ?? input.today),
    ...input.plannedTrips.map(({ endDate }) => toDay(endDate)),
    ...withPlans.shortfallPeriods.map(({ recoveryDate }) => toDay(recoveryDate)),
  );
  const paddedDay = Math.ceil(lastEventDay * (1 + TRAILING_SHARE));
  const lastDay = Math.min(projectionEnd, Math.max(MIN_DAY_COUNT, paddedDay));
  const plannedTotals = withPlans.totalsByDay.slice(0, lastDay + 1);
  const unplannedTotals = withoutPlans.totalsByDay.slice(0, lastDay + 1);

  // Plans only lower a total, so each extreme is on a known curve.
  const minTotal = Math.min(REQUIRED_DAYS, ...plannedTotals);
  const maxTotal = Math.max(REQUIRED_DAYS, ...unplannedTotals);
  return {
    lastDay,
    minTotal,
    maxTotal,
    totalTicks: listTotalTicks(minTotal, maxTotal),
    withPlans: { corners: findCorners(plannedTotals), waitDays: withPlans.waitDays },
    withoutPlans: { corners: findCorners(unplannedTotals), waitDays: withoutPlans.waitDays },
    plans: input.plannedTrips
      .map((plan) => ({
        startDay: toDay(plan.startDate),
        endDay: Math.min(lastDay, toDay(plan.endDate)),
      }))
      .filter(({ startDay }) => startDay <= lastDay),
  };
}

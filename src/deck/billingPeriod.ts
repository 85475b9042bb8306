import dayjs from 'dayjs';

const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;
const PLAN_NAMES = { day: 'Daily', week: 'Weekly', month: 'Monthly', year: 'Yearly' };

interface BillingPeriod {
  unitCount: number;
  unit: keyof typeof PLAN_NAMES;
}

/** Both stores state a subscription's period in one unit. */
function parseBillingPeriod(billingPeriod: string): BillingPeriod {
  const match = /^P([1-9]\d*)([DWMY])$/.exec(billingPeriod);
  if (!match) {
    throw new Error(`billingPeriod "${billingPeriod}" is not a single-unit ISO 8601 duration`);
  }
  return { unitCount: Number(match[1]), unit: PERIOD_UNITS[match[2] as keyof typeof PERIOD_UNITS] };
}

/** Returns "month" for P1M and "3 months" for P3M. */
export function formatBillingPeriod(billingPeriod: string): string {
  const { unitCount, unit } = parseBillingPeriod(billingPeriod);
  return unitCount === 1 ? unit : `${unitCount} ${unit}s`;
}

/** Returns "Monthly" for P1M and "Every 3 months" for P3M. */
export function formatPlanName(billingPeriod: string): string {
  const { unitCount, unit } = parseBillingPeriod(billingPeriod);
  return unitCount === 1 ? PLAN_NAMES[unit] : `Every ${formatBillingPeriod(billingPeriod)}`;
}

/** Returns the first time after `now` that is a whole number of periods from `purchaseTime`. */
export function computeNextRenewal(purchaseTime: Date, billingPeriod: string, now: Date): Date {
  const { unitCount, unit } = parseBillingPeriod(billingPeriod);
  const addPeriods = (count: number): Date =>
    dayjs(purchaseTime)
      .add(count * unitCount, unit)
      .toDate();

  let periodCount = 1;
  while (addPeriods(periodCount) <= now) periodCount += 1;
  return addPeriods(periodCount);
}

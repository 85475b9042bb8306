import { computeNextRenewal, formatBillingPeriod, formatPlanName } from './billingPeriod';

it.each([
  ['P1W', 'week', 'Weekly'],
  ['P7D', '7 days', 'Every 7 days'],
  ['P1M', 'month', 'Monthly'],
  ['P3M', '3 months', 'Every 3 months'],
  ['P1Y', 'year', 'Yearly'],
])('formats %s as "%s" and "%s"', (billingPeriod, expectedPeriod, expectedPlanName) => {
  expect(formatBillingPeriod(billingPeriod)).toBe(expectedPeriod);
  expect(formatPlanName(billingPeriod)).toBe(expectedPlanName);
});

it.each(['', 'monthly', 'P0M', 'P1Y2M', 'PT5M'])('rejects billingPeriod "%s"', (billingPeriod) => {
  expect(() => formatBillingPeriod(billingPeriod)).toThrow('not a single-unit ISO 8601 duration');
});

it.each([
  ['in the first period', '2027-01-08', 'P1M', '2027-01-20', '2027-02-08'],
  ['after many renewals', '2024-05-15', 'P1M', '2027-01-20', '2027-02-15'],
  ['at the time of a renewal', '2027-01-08', 'P1M', '2027-02-08', '2027-03-08'],
  ['in a shorter month', '2027-01-31', 'P1M', '2027-02-10', '2027-02-28'],
  ['when the clock is behind the purchase', '2027-01-08', 'P1M', '2026-01-01', '2027-02-08'],
  ['for a period of several units', '2027-01-08', 'P3M', '2027-05-01', '2027-07-08'],
])('computes the next renewal %s', (_case, purchaseDate, billingPeriod, today, expectedDate) => {
  const parseDate = (date) => new Date(`${date}T12:00`);

  const renewal = computeNextRenewal(parseDate(purchaseDate), billingPeriod, parseDate(today));

  expect(renewal).toEqual(parseDate(expectedDate));
});

import type { BillingPlan } from '../../services/billingTypes';

const MONTH_COUNT_BY_PERIOD = { month: 1, year: 12 };

function getMonthlyPrice({ price, period }: BillingPlan): number {
  return price / MONTH_COUNT_BY_PERIOD[period];
}

/** Shows minor units only where the billed price has them: "₱166", but "$4.17". */
export function formatMonthlyPrice(plan: BillingPlan): string {
  const fractionDigitCount = Number.isInteger(plan.price) ? 0 : 2;
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency: plan.currencyCode,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(getMonthlyPrice(plan));
}

/** Compares `plan` with the highest monthly price. Rounds down, so it never overstates. */
export function computeSavingPercent(plan: BillingPlan, plans: BillingPlan[]): number {
  const highestMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
  return Math.floor(100 * (1 - getMonthlyPrice(plan) / highestMonthlyPrice));
}

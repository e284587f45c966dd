import type { Plan, Price } from '../api/schema';

const MONTHS_PER_YEAR = 12;

export function formatPrice({ amount, currency }: Price, locale: string): string {
  return new Intl.NumberFormat(locale, { style: 'currency', currency }).format(amount);
}

/** How much less the yearly plan costs than 12 months of the monthly plan, rounded down. */
export function getYearlySavingsPercent(plans: Plan[]): number {
  const yearlyPrice = plans.find(plan => plan.id === 'yearly')?.price;
  const monthlyPrice = plans.find(plan => plan.id === 'monthly')?.price;
  if (!yearlyPrice || !monthlyPrice) return 0;
  return Math.floor(100 * (1 - yearlyPrice.amount / (monthlyPrice.amount * MONTHS_PER_YEAR)));
}

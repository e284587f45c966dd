import { tz } from '@date-fns/tz';
import { addMonths, format, parse } from 'date-fns';
import type { UserRow } from '../db/schema/users.js';
import { getActivePlan, type PlanFields } from './plans.js';

const QUOTA_MONTH_FORMAT = 'yyyy-MM';

interface Quota {
  /** The value to store as `quotaMonth` together with a new `quotaUsed`. */
  month: string;
  used: number;
  /** 0 without an active plan. */
  limit: number;
  resetsAt: Date;
}

type QuotaFields = PlanFields & Pick<UserRow, 'timeZone' | 'quotaMonth' | 'quotaUsed'>;

export function getCurrentMonth(timeZone: string): string {
  return format(new Date(), QUOTA_MONTH_FORMAT, { in: tz(timeZone) });
}

/** The month only moves forward, so a change of time zone cannot reset the count twice. */
export function getQuota(user: QuotaFields): Quota {
  const currentMonth = getCurrentMonth(user.timeZone);
  const hasReset = currentMonth > user.quotaMonth;
  const month = hasReset ? currentMonth : user.quotaMonth;
  const monthStart = parse(month, QUOTA_MONTH_FORMAT, new Date(), { in: tz(user.timeZone) });
  return {
    month,
    used: hasReset ? 0 : user.quotaUsed,
    limit: getActivePlan(user)?.monthlyVideoLimit ?? 0,
    resetsAt: new Date(addMonths(monthStart, 1)),
  };
}

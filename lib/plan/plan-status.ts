import { format } from 'date-fns/format';

import type { Plan } from '@/lib/api/types';
import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { formatInTimeZone } from '@/lib/time/site-time';

const RENEWAL_DATE_PATTERN = 'MMM d, yyyy';

interface PlanStatusStyle {
  label: string;
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
}

export const PLAN_STATUSES: Record<Plan['planStatus'], PlanStatusStyle> = {
  active: {
    label: 'Active',
    title: 'Your plan is active',
    message: 'Video, alerts and help requests are on at all your sites.',
    icon: 'verified',
    tone: 'success',
  },
  past_due: {
    label: 'Past due',
    title: 'Payment is past due',
    message:
      'Video and alerts still work, but you can’t request help until the payment goes through.',
    icon: 'warning',
    tone: 'warning',
  },
  inactive: {
    label: 'Inactive',
    title: 'Your plan is inactive',
    message:
      'Video and alerts are locked. Your cameras keep recording, and the app unlocks when the plan is renewed.',
    icon: 'lock',
    tone: 'danger',
  },
};

/** Uses the phone's time zone if there is no site to take one from. */
export function formatRenewalDate({ planRenewsAt }: Plan, timeZone: string | undefined): string {
  return timeZone === undefined
    ? format(planRenewsAt, RENEWAL_DATE_PATTERN)
    : formatInTimeZone(planRenewsAt, timeZone, RENEWAL_DATE_PATTERN);
}

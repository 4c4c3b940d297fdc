import type { Schemas } from '@/lib/api/types';
import { formatCount } from '@/lib/format-count';
import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';

interface DeliveryDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

const SENT = { icon: 'bellRinging', tone: 'success' } as const;
const NOT_SENT = { icon: 'bellOff', tone: 'neutral' } as const;

const DELIVERY_REASONS: Record<Schemas['DeliveryReason'], DeliveryDescription> = {
  sent: { ...SENT, title: 'Alert sent', detail: 'Site was armed' },
  sent_in_summary: {
    ...SENT,
    title: 'Sent in a summary',
    detail: 'It arrived late, after an outage',
  },
  already_sent: { ...SENT, title: 'Already alerted', detail: 'This continues an earlier alert' },
  awaiting_verdict: {
    icon: 'pending',
    tone: 'info',
    title: 'The AI is checking',
    detail: 'This takes at most 20 seconds',
  },
  rejected: {
    ...NOT_SENT,
    title: 'Not sent: filtered out by the AI',
    detail: 'It found no person or vehicle',
  },
  outside_zone: {
    ...NOT_SENT,
    title: 'Not sent: outside the zone',
    detail: 'This camera alerts only inside its zone',
  },
  type_disabled: {
    ...NOT_SENT,
    title: 'Not sent: this alert type was off',
    detail: 'Set in this camera’s alert rules',
  },
  disarmed: {
    ...NOT_SENT,
    title: 'Not sent: site was disarmed',
    detail: 'Alerts are sent only while the site is armed',
  },
  business_hours: {
    ...NOT_SENT,
    title: 'Not sent: during business hours',
    detail: 'This camera alerts only after hours',
  },
  plan_inactive: {
    ...NOT_SENT,
    title: 'Not sent: the plan was inactive',
    detail: 'Alerts need an active plan',
  },
};

const NO_RECIPIENTS: DeliveryDescription = {
  icon: 'bellOff',
  tone: 'warning',
  title: 'Alert reached no phone',
  detail: 'Nobody had notifications on',
};

/** Says whether an event was sent to phones, and why. */
export function describeDelivery({
  reason,
  recipientCount,
}: Schemas['Delivery']): DeliveryDescription {
  if (recipientCount === 0) return NO_RECIPIENTS;
  const description = DELIVERY_REASONS[reason];
  if (recipientCount === null) return description;
  return {
    ...description,
    title: `${description.title} to ${formatCount(recipientCount, 'person', 'people')}`,
  };
}

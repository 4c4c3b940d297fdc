import type { Plan } from '@/lib/api/types';
import type { Appearance } from '@/lib/theme/appearance';

interface PlanStatusAppearance extends Appearance {
  title: string;
  message: string;
}

export const PLAN_STATUSES: Record<Plan['planStatus'], PlanStatusAppearance> = {
  active: {
    label: 'Active',
    title: 'Your plan is active',
    message: 'Video, alerts and help requests are on.',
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
    message: 'Video and alerts are locked until you renew it. Your cameras keep recording.',
    icon: 'lock',
    tone: 'danger',
  },
};

import type { Plan } from '@/lib/api/types';
import type { PlanService } from '@/lib/services/plan-service';
import { DAY_MS } from '@/lib/time/durations';

type PlanStatus = Plan['planStatus'];

const DAYS_UNTIL_RENEWAL: Record<PlanStatus, number> = { active: 21, past_due: -4, inactive: -40 };

export function isPlanStatus(value: string | undefined): value is PlanStatus {
  return value !== undefined && Object.hasOwn(DAYS_UNTIL_RENEWAL, value);
}

/** Returns a fixed plan in `planStatus`, without a request. The server still enforces the real one. */
export function createFakePlanService(
  planStatus: PlanStatus,
  overrides: Partial<Plan> = {},
): PlanService {
  const plan: Plan = {
    id: 'fake-org',
    name: 'Lakeside Auto Group',
    planStatus,
    planRenewsAt: new Date(Date.now() + DAYS_UNTIL_RENEWAL[planStatus] * DAY_MS).toISOString(),
    monitoringAddon: true,
    ...overrides,
  };
  return { getPlan: async () => plan };
}

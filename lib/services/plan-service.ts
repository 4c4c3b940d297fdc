import { readBody, type Api } from '@/lib/api/client';
import type { Plan } from '@/lib/api/types';

/** Reads the org's plan. The app sells nothing, so nothing changes it. */
export interface PlanService {
  getPlan(): Promise<Plan>;
}

export function createApiPlanService({ client }: Api): PlanService {
  return { getPlan: () => readBody(client.GET('/org')) };
}

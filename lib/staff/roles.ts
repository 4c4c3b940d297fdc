import type { Role } from '@/lib/api/types';

export const ROLE_ORDER = ['viewer', 'owner'] as const;

export const ROLES: Record<Role, { label: string; description: string }> = {
  viewer: { label: 'Viewer', description: 'Gets alerts and video, and can request help' },
  owner: { label: 'Owner', description: 'Also manages sites, rules, schedules and staff' },
};

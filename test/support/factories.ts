import type { Site, User } from '@/lib/api/types';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'owner@example.com',
    role: 'owner',
    orgId: 'org-1',
    orgName: 'Lakeside Auto Group',
    ...overrides,
  };
}

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: 'site-1',
    orgId: 'org-1',
    name: 'North Yard',
    address: '4100 Foundry Rd, Chicago, IL',
    lat: null,
    lng: null,
    timeZone: 'America/Chicago',
    businessHours: { mon: { open: '08:00', close: '18:00' } },
    gatewayId: 'gateway-1',
    isGatewayOnline: true,
    gatewayLastSeenAt: '2027-03-16T07:00:00Z',
    armed: true,
    armedChangesAt: null,
    cameraCount: 2,
    offlineCameraCount: 0,
    unreadAlertCount: 0,
    snapshotUrl: null,
    snapshotAt: null,
    ...overrides,
  };
}

import type { Camera, Site, SiteEvent, User } from '@/lib/api/types';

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

/** An unread, verified intrusion at 2:14 AM CDT. */
export function buildEvent(overrides: Partial<SiteEvent> = {}): SiteEvent {
  return {
    id: 'event-1',
    siteId: 'site-1',
    cameraId: 'camera-1',
    cameraName: 'Loading Dock',
    type: 'intrusion',
    startedAt: '2027-03-16T07:14:07Z',
    endedAt: '2027-03-16T07:14:31Z',
    clipKey: 'clips/event-1.mp4',
    clipExpired: false,
    thumbKey: 'thumbnails/event-1.jpg',
    thumbnailUrl: 'https://storage.test/thumbnails/event-1.jpg?X-Amz-Signature=secret',
    snapshotAt: '2027-03-16T07:14:07Z',
    aiVerdict: 'verified',
    aiNote: 'A person in red entered the zone after hours.',
    labels: ['person', 'red', 'intrusion'],
    userState: 'new',
    userStateChange: null,
    delivery: { reason: 'sent', at: '2027-03-16T07:14:08Z', recipientCount: 3 },
    isInZone: true,
    isListed: true,
    isUnread: true,
    changeSequence: 1,
    ...overrides,
  };
}

export function buildCamera(overrides: Partial<Camera> = {}): Camera {
  return {
    id: 'camera-1',
    siteId: 'site-1',
    name: 'Loading Dock',
    status: 'online',
    liveUrl: 'https://yardlight.test/media/token/live.m3u8',
    lastSeenAt: '2027-03-16T07:00:00Z',
    failure: null,
    isLensCovered: false,
    lat: null,
    lng: null,
    snapshotUrl: null,
    snapshotAt: null,
    origin: 'config_file',
    host: '192.0.2.20',
    hasSubstream: true,
    keyframeIntervalSeconds: 2,
    hasLongKeyframeInterval: false,
    oldestRecordingAt: null,
    ...overrides,
  };
}

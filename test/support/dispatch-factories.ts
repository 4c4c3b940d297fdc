import type { Dispatch, MonitoringSetting, Schemas } from '@/lib/api/types';

export function buildDispatchEntry(
  overrides: Partial<Schemas['DispatchEntry']> = {},
): Schemas['DispatchEntry'] {
  return {
    kind: 'requested',
    userId: 'user-1',
    actorName: 'owner@example.com',
    cameraId: null,
    cameraName: null,
    eventId: null,
    note: null,
    createdAt: '2027-03-16T07:15:00Z',
    ...overrides,
  };
}

/** A request for police at 2:15 AM in Chicago. */
export function buildDispatch(overrides: Partial<Dispatch> = {}): Dispatch {
  return {
    id: 'dispatch-1',
    siteId: 'site-1',
    cameraId: 'camera-1',
    eventId: 'event-1',
    service: 'police',
    requestedBy: 'user-1',
    state: 'requested',
    location: {
      businessName: 'Lakeside Auto Group',
      address: '4100 Foundry Rd, Chicago, IL',
      cameraName: 'Loading Dock',
      coordinates: null,
    },
    operatorNote: '',
    isCancelRequested: false,
    deliveredAt: null,
    confirmBy: '2027-03-16T07:16:00Z',
    isUnconfirmed: false,
    entries: [buildDispatchEntry()],
    revision: 1,
    createdAt: '2027-03-16T07:15:00Z',
    ...overrides,
  };
}

export function buildSiteContacts(
  overrides: Partial<Schemas['SiteContacts']> = {},
): Schemas['SiteContacts'] {
  return {
    primaryContact: null,
    secondaryContact: null,
    alarmPermitNumber: '',
    accessNotes: '',
    localEmergencyNumber: { dialable: '+13125550100', formatted: '(312) 555-0100' },
    ...overrides,
  };
}

export function buildMonitoringSetting(
  overrides: Partial<MonitoringSetting> = {},
): MonitoringSetting {
  return {
    siteId: 'site-1',
    mode: 'off',
    baseMode: 'off',
    onDemandFrom: null,
    onDemandUntil: null,
    revision: 1,
    ...overrides,
  };
}

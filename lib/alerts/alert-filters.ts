import type { EventFilter } from './event-filter';
import { EVENT_TYPES, type EventType } from './event-types';

export interface AlertFilter {
  label: string;
  filter: EventFilter;
  emptyTitle: string;
  emptyMessage: string;
}

export const DEFAULT_ALERT_FILTER: AlertFilter = {
  label: 'Alerts',
  filter: { scope: 'alerts' },
  emptyTitle: 'All quiet',
  emptyMessage:
    'When a camera sees something that your alert rules cover, it appears here right away.',
};

export const ALL_ACTIVITY_FILTER: AlertFilter = {
  label: 'All activity',
  filter: { scope: 'all' },
  emptyTitle: 'No activity yet',
  emptyMessage:
    'Every person and vehicle that your cameras see is listed here, even if no alert is sent.',
};

function createTypeFilter(type: EventType): AlertFilter {
  const { label, pluralLabel } = EVENT_TYPES[type];
  return {
    label: pluralLabel,
    filter: { scope: 'alerts', type },
    emptyTitle: `No ${label.toLowerCase()} alerts`,
    emptyMessage: 'Anything that your rules or the AI left out is under All activity.',
  };
}

/** The chips of the Alerts tab, in order. */
export const ALERT_FILTERS: AlertFilter[] = [
  DEFAULT_ALERT_FILTER,
  ...(Object.keys(EVENT_TYPES) as EventType[]).map(createTypeFilter),
  ALL_ACTIVITY_FILTER,
];

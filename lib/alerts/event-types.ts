import type { Schemas } from '@/lib/api/types';
import type { Appearance } from '@/lib/theme/appearance';

export type EventType = Schemas['EventType'];

export const EVENT_TYPES: Record<EventType, Appearance & { pluralLabel: string }> = {
  intrusion: { label: 'Intrusion', pluralLabel: 'Intrusion', icon: 'intrusion', tone: 'danger' },
  loitering: { label: 'Loitering', pluralLabel: 'Loitering', icon: 'loitering', tone: 'warning' },
  person: { label: 'Person', pluralLabel: 'People', icon: 'person', tone: 'info' },
  vehicle: { label: 'Vehicle', pluralLabel: 'Vehicles', icon: 'car', tone: 'accent' },
};

import type { Schemas } from '@/lib/api/types';
import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';

export type EventType = Schemas['EventType'];

interface EventTypeAppearance {
  label: string;
  pluralLabel: string;
  icon: IconName;
  tone: Tone;
}

export const EVENT_TYPES: Record<EventType, EventTypeAppearance> = {
  intrusion: { label: 'Intrusion', pluralLabel: 'Intrusion', icon: 'intrusion', tone: 'danger' },
  loitering: { label: 'Loitering', pluralLabel: 'Loitering', icon: 'loitering', tone: 'warning' },
  person: { label: 'Person', pluralLabel: 'People', icon: 'person', tone: 'info' },
  vehicle: { label: 'Vehicle', pluralLabel: 'Vehicles', icon: 'car', tone: 'accent' },
};

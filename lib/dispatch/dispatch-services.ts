import type { DispatchService } from '@/lib/api/types';
import type { Appearance } from '@/lib/theme/appearance';

interface ServiceAppearance extends Appearance {
  /** The subject of a status, as in "Fire department dispatched". */
  responder: string;
}

export const DISPATCH_SERVICES: Record<DispatchService, ServiceAppearance> = {
  police: { label: 'Police', responder: 'Police', icon: 'police', tone: 'info' },
  fire: { label: 'Fire', responder: 'Fire department', icon: 'fire', tone: 'danger' },
  medical: { label: 'Medical', responder: 'Medical help', icon: 'medical', tone: 'success' },
};

export const DISPATCH_SERVICE_OPTIONS = (['police', 'fire', 'medical'] as const).map((value) => ({
  value,
  ...DISPATCH_SERVICES[value],
}));

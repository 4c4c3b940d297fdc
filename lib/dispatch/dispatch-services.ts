import type { DispatchService } from '@/lib/api/types';
import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';

interface ServiceStyle {
  label: string;
  /** The subject of a status, as in "Fire department dispatched". */
  responder: string;
  icon: IconName;
  tone: Tone;
}

export const DISPATCH_SERVICES: Record<DispatchService, ServiceStyle> = {
  police: { label: 'Police', responder: 'Police', icon: 'police', tone: 'info' },
  fire: { label: 'Fire', responder: 'Fire department', icon: 'fire', tone: 'danger' },
  medical: { label: 'Medical', responder: 'Medical help', icon: 'medical', tone: 'success' },
};

export const DISPATCH_SERVICE_OPTIONS = (['police', 'fire', 'medical'] as const).map((value) => ({
  value,
  ...DISPATCH_SERVICES[value],
}));

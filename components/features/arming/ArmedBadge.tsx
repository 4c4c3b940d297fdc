import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/hooks/useNow';
import type { Site } from '@/lib/api/types';
import { DAY_MS, MINUTE_MS } from '@/lib/time/durations';
import { formatInTimeZone } from '@/lib/time/site-time';

function formatNextChange({ armedChangesAt, timeZone }: Site, now: number): string {
  if (!armedChangesAt) return '';
  const pattern = Date.parse(armedChangesAt) - now < DAY_MS ? 'h:mm a' : 'MMM d';
  return ` until ${formatInTimeZone(armedChangesAt, timeZone, pattern)}`;
}

/** The armed state and its next change. `isCompact` omits the change while the site is armed. */
export function ArmedBadge({ site, isCompact = false }: { site: Site; isCompact?: boolean }) {
  const nextChange = formatNextChange(site, useNow(MINUTE_MS));
  if (!site.armed) return <Badge icon="disarmed" label={`Disarmed${nextChange}`} />;
  return <Badge tone="success" icon="armed" label={isCompact ? 'Armed' : `Armed${nextChange}`} />;
}

import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/hooks/useNow';
import type { Site } from '@/lib/api/types';
import { describeArmedState } from '@/lib/arming/arming-text';
import { MINUTE_MS } from '@/lib/time/durations';

/** The armed state and its next change. */
export function ArmedBadge({ site }: { site: Site }) {
  const { icon, tone, summary } = describeArmedState(site, site.timeZone, useNow(MINUTE_MS));
  return <Badge icon={icon} tone={tone} label={summary} className="self-center" />;
}

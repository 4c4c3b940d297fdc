import { StatusTimeline, type StatusStep } from '@/components/ui/StatusTimeline';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { describeDelivery } from '@/lib/alerts/delivery';
import { getEventDurationMs, USER_STATES } from '@/lib/alerts/event-status';
import { EVENT_TYPES, type EventType } from '@/lib/alerts/event-types';
import type { SiteEvent } from '@/lib/api/types';
import { formatMinutesAndSeconds } from '@/lib/time/durations';
import { formatSiteDateTime, formatSiteTimeWithSeconds } from '@/lib/time/site-time';

const DETECTION_TITLES: Record<EventType, string> = {
  intrusion: 'Person seen after hours',
  loitering: 'Person stayed in view',
  person: 'Person seen',
  vehicle: 'Moving vehicle seen',
};

/** What was detected, whether an alert was sent and why, and who acted on it. */
export function EventTimeline({ event, timeZone }: { event: SiteEvent; timeZone: string }) {
  const user = useCurrentUser();
  const formatDetail = (at: string | null, text: string) =>
    at === null ? text : `${formatSiteTimeWithSeconds(at, timeZone)} · ${text}`;
  const durationMs = getEventDurationMs(event);
  const delivery = describeDelivery(event.delivery);

  const steps: StatusStep[] = [
    {
      ...EVENT_TYPES[event.type],
      title: DETECTION_TITLES[event.type],
      detail: formatDetail(
        event.startedAt,
        durationMs === null ? 'Ongoing' : `For ${formatMinutesAndSeconds(durationMs)}`,
      ),
    },
    { ...delivery, detail: formatDetail(event.delivery.at, delivery.detail) },
  ];
  if (event.userState !== 'new' && event.userStateChange) {
    const { label, icon, tone } = USER_STATES[event.userState];
    const { email, at } = event.userStateChange;
    steps.push({
      icon,
      tone,
      title: `${label} by ${email === user?.email ? 'you' : email}`,
      detail: formatSiteDateTime(at, timeZone),
    });
  }
  return <StatusTimeline steps={steps} />;
}

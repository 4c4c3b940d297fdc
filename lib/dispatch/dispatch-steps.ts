import type { Dispatch, Schemas } from '@/lib/api/types';
import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { formatSiteDateTime, formatSiteTimeWithZone, getSiteDate } from '@/lib/time/site-time';

import { DISPATCH_SERVICES } from './dispatch-services';
import { isDispatchOpen } from './dispatch-status';

type Entry = Schemas['DispatchEntry'];

const EXPECTED_STATES = ['requested', 'accepted', 'dispatched', 'closed'] as const;

function getStepStyle(kind: Entry['kind'], { service }: Dispatch) {
  const styles: Record<Entry['kind'], { title: string; icon: IconName; tone: Tone }> = {
    requested: { title: 'Requested', icon: 'check', tone: 'success' },
    joined: { title: 'Requested again', icon: 'add', tone: 'info' },
    cancel_requested: { title: 'Asked to cancel', icon: 'undo', tone: 'warning' },
    noted: { title: 'Operator’s note', icon: 'note', tone: 'info' },
    accepted: { title: 'Accepted by the monitoring center', icon: 'monitoring', tone: 'success' },
    dispatched: { title: 'Dispatched', icon: DISPATCH_SERVICES[service].icon, tone: 'success' },
    closed: { title: 'Closed', icon: 'flag', tone: 'success' },
    failed: { title: 'Failed', icon: 'error', tone: 'danger' },
  };
  return styles[kind];
}

function describeActor({ userId, actorName }: Entry, currentUserId: string | undefined): string {
  if (actorName === null) return 'No operator answered';
  if (userId === null) return `Operator ${actorName}`;
  return userId === currentUserId ? 'by you' : `by ${actorName}`;
}

/** Returns the time of a timeline step, with its day if the timeline began on another one. */
export function formatStepTime(instant: string, firstInstant: string, timeZone: string): string {
  const isSameDay = getSiteDate(instant, timeZone) === getSiteDate(firstInstant, timeZone);
  return isSameDay
    ? formatSiteTimeWithZone(instant, timeZone)
    : formatSiteDateTime(instant, timeZone);
}

/** Returns the timeline of a dispatch: its history, then the states that it has yet to reach. */
export function buildDispatchSteps(
  dispatch: Dispatch,
  timeZone: string,
  currentUserId: string | undefined,
) {
  const pastSteps = dispatch.entries.map((entry) => {
    const details = [
      formatStepTime(entry.createdAt, dispatch.createdAt, timeZone),
      describeActor(entry, currentUserId),
    ];
    if (entry.kind === 'joined' && entry.cameraName) details.push(entry.cameraName);
    return {
      ...getStepStyle(entry.kind, dispatch),
      detail: details.join(' · '),
      note: entry.note ?? undefined,
    };
  });
  if (!isDispatchOpen(dispatch)) return pastSteps;

  const stateIndex = EXPECTED_STATES.findIndex((state) => state === dispatch.state);
  const pendingSteps = EXPECTED_STATES.slice(stateIndex + 1).map((state) => ({
    ...getStepStyle(state, dispatch),
    detail: 'Not yet',
    isPending: true,
  }));
  return [...pastSteps, ...pendingSteps];
}

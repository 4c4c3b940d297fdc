import type { Schemas, SiteEvent } from '@/lib/api/types';
import type { Appearance } from '@/lib/theme/appearance';

export const AI_VERDICTS: Record<Schemas['AiVerdict'], Appearance> = {
  pending: { label: 'Checking', icon: 'pending', tone: 'info' },
  verified: { label: 'Verified', icon: 'verified', tone: 'success' },
  unverified: { label: 'Unverified', icon: 'question', tone: 'warning' },
  rejected: { label: 'Filtered out', icon: 'filter', tone: 'neutral' },
};

export const USER_STATES: Record<Exclude<Schemas['UserState'], 'new'>, Appearance> = {
  dismissed: { label: 'Dismissed', icon: 'check', tone: 'neutral' },
  confirmed: { label: 'Marked real', icon: 'flag', tone: 'danger' },
};

/** A person's decision takes precedence over the AI's verdict. */
export function getEventStatus({ userState, aiVerdict }: SiteEvent): Appearance {
  return userState === 'new' ? AI_VERDICTS[aiVerdict] : USER_STATES[userState];
}

/** Null while the event is open. */
export function getEventDurationMs({ startedAt, endedAt }: SiteEvent): number | null {
  return endedAt === null ? null : Math.max(Date.parse(endedAt) - Date.parse(startedAt), 1000);
}

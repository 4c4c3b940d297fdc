import { EVENT_TYPES } from '@/lib/alerts/event-types';
import type { Schemas } from '@/lib/api/types';
import { formatCount, formatNumber } from '@/lib/format-count';

export type AlertRule = Schemas['AlertRule'];
export type AlertRuleInput = Schemas['AlertRuleInput'];

export const MIN_LOITER_SECONDS = 30;
export const MAX_LOITER_SECONDS = 600;

/** A rule's three switches, each with the icon and tone of its event type. */
export const RULE_TOGGLES = [
  {
    ...EVENT_TYPES.intrusion,
    name: 'intruders',
    label: 'Intruders',
    description: 'A person enters',
  },
  {
    ...EVENT_TYPES.vehicle,
    name: 'vehicles',
    label: 'Vehicles',
    description: 'Moving, not parked',
  },
  {
    ...EVENT_TYPES.loitering,
    name: 'loitering',
    label: 'Loitering',
    description: 'A person stays',
  },
] as const;

export function listEnabledToggles(rule: AlertRuleInput) {
  return RULE_TOGGLES.filter(({ name }) => rule[name]);
}

/** Returns "45 seconds", "2 minutes" or "1 minute 30 seconds". */
export function formatLoiterTime(totalSeconds: number): string {
  const [minutes, seconds] = [Math.floor(totalSeconds / 60), totalSeconds % 60];
  const parts = [
    minutes > 0 && formatCount(minutes, 'minute'),
    seconds > 0 && formatCount(seconds, 'second'),
  ];
  return parts.filter(Boolean).join(' ');
}

/** Summarizes a site's rules, such as "7 cameras · 3 with zones". */
export function summarizeRules(rules: AlertRule[]): string {
  if (rules.length === 0) return 'No cameras yet';
  const zoneCount = rules.filter(({ zone }) => zone).length;
  const silentCount = rules.filter((rule) => listEnabledToggles(rule).length === 0).length;
  const parts = [
    formatCount(rules.length, 'camera'),
    zoneCount > 0 && formatCount(zoneCount, 'with a zone', 'with zones'),
    silentCount > 0 && `${silentCount} off`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function describePreview(preview: Schemas['RulePreview']) {
  if (preview.trackCount === 0)
    return { title: 'Nothing to preview', detail: 'No activity in the last 7 days' };
  const alerts = formatCount(preview.alertCount, 'alert');
  const isChanged = preview.alertCount !== preview.savedRuleAlertCount;
  const savedCount = formatNumber(preview.savedRuleAlertCount);
  const period = preview.isPartial ? 'the latest activity' : 'the last 7 days';
  return {
    title: isChanged ? `${alerts} instead of ${savedCount}` : alerts,
    detail: `Preview of ${period}`,
  };
}

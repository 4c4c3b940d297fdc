import type { MonitoringSetting, Schemas } from '@/lib/api/types';

type BaseMode = Schemas['MonitoringBaseMode'];

export const BASE_MODE_OPTIONS: { value: BaseMode; label: string }[] = [
  { value: 'off', label: 'Off' },
  { value: 'always', label: '24/7' },
  { value: 'schedule', label: 'Schedule' },
];

export function describeBaseMode(mode: BaseMode, isArmed: boolean) {
  const isMonitored = mode === 'always' || (mode === 'schedule' && isArmed);
  const subtitles: Record<BaseMode, string> = {
    off: 'Only your team gets alerts',
    always: 'Day and night, armed or not',
    schedule: isArmed ? 'While the site is armed' : 'Starts when the site is armed',
  };
  return {
    isMonitored,
    title: isMonitored ? 'Monitored now' : 'Not monitored',
    subtitle: subtitles[mode],
  };
}

/** Returns the running on-demand period. A cached setting can have one that has ended. */
export function findOnDemandPeriod(
  { onDemandFrom: from, onDemandUntil: until }: MonitoringSetting,
  now: number,
) {
  return from !== null && until !== null && now < Date.parse(until) ? { from, until } : null;
}

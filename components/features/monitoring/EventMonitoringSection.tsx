import { DispatchRow } from '@/components/features/dispatch/DispatchRow';
import { Section } from '@/components/ui/Section';
import { StatusTimeline, type StatusStep } from '@/components/ui/StatusTimeline';
import { useEventMonitoring } from '@/hooks/monitoring/useEventMonitoring';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { Schemas } from '@/lib/api/types';
import { formatStepTime } from '@/lib/dispatch/dispatch-steps';

const ACTION_STYLES: Record<Schemas['OperatorActionKind'], StatusStep> = {
  video_opened: { title: 'An operator opened the clip', icon: 'visibility', tone: 'info' },
  noted: { title: 'Operator’s note', icon: 'note', tone: 'info' },
};

/** The operators' actions and notes on an event, and its dispatches. Renders nothing without any. */
export function EventMonitoringSection({ event }: { event: { id: string; startedAt: string } }) {
  const { timeZone } = useCurrentSite();
  const { data: monitoring } = useEventMonitoring(event.id);
  if (!monitoring) return null;

  const formatTime = (instant: string) => formatStepTime(instant, event.startedAt, timeZone);
  const steps: StatusStep[] = monitoring.actions.map((action) => ({
    ...ACTION_STYLES[action.kind],
    detail: `${formatTime(action.createdAt)} · Operator ${action.operatorName}`,
    note: action.note ?? undefined,
  }));
  if (monitoring.forwardedAt !== null) {
    steps.unshift({
      title: 'Sent to the monitoring center',
      icon: 'monitoring',
      tone: 'success',
      detail: formatTime(monitoring.forwardedAt),
    });
  }
  if (steps.length === 0 && monitoring.dispatches.length === 0) return null;

  return (
    <Section label="Monitoring center">
      {monitoring.dispatches.map((dispatch) => (
        <DispatchRow key={dispatch.id} dispatch={dispatch} />
      ))}
      {steps.length > 0 && <StatusTimeline steps={steps} />}
    </Section>
  );
}

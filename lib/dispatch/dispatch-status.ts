import type { Dispatch } from '@/lib/api/types';
import type { Tone } from '@/lib/theme/colors';
import { MINUTE_MS } from '@/lib/time/durations';

import { DISPATCH_SERVICES } from './dispatch-services';

const FAILURE_BANNER_DURATION_MS = 15 * MINUTE_MS;

type Status = Dispatch['state'] | 'unconfirmed';

const STATUS_STYLES: Record<Status, { predicate: string; summary: string; tone: Tone }> = {
  requested: {
    predicate: 'requested',
    summary: 'Waiting for an operator',
    tone: 'warning',
  },
  unconfirmed: {
    predicate: 'request not confirmed',
    summary: 'Call local emergency services',
    tone: 'danger',
  },
  accepted: {
    predicate: 'request accepted',
    summary: 'An operator is contacting responders',
    tone: 'info',
  },
  dispatched: {
    predicate: 'dispatched',
    summary: 'Responders have been sent',
    tone: 'success',
  },
  closed: {
    predicate: 'request closed',
    summary: 'Closed by the monitoring center',
    tone: 'neutral',
  },
  failed: {
    predicate: 'request failed',
    summary: 'Call local emergency services',
    tone: 'danger',
  },
};

export function isDispatchOpen({ state }: Dispatch): boolean {
  return state !== 'closed' && state !== 'failed';
}

/** The deadline is also checked on the phone, which may have lost its connection. */
function getStatus(dispatch: Dispatch, now: number): Status {
  const isOverdue = dispatch.isUnconfirmed || now >= Date.parse(dispatch.confirmBy);
  return dispatch.state === 'requested' && isOverdue ? 'unconfirmed' : dispatch.state;
}

function explainFailure(dispatch: Dispatch, status: Status): string | null {
  if (status === 'failed') return 'The monitoring center has not sent responders.';
  if (status !== 'unconfirmed') return null;
  return dispatch.deliveredAt === null
    ? 'The monitoring center isn’t answering. Don’t wait: call for help yourself.'
    : 'No operator has answered yet. Don’t wait: call for help yourself.';
}

export function describeDispatch(dispatch: Dispatch, now: number) {
  const status = getStatus(dispatch, now);
  const { predicate, ...style } = STATUS_STYLES[status];
  const { responder, icon } = DISPATCH_SERVICES[dispatch.service];
  return {
    ...style,
    icon,
    title: `${responder} ${predicate}`,
    /** Set when the user must call emergency services. */
    failureMessage: explainFailure(dispatch, status),
  };
}

export type DispatchDescription = ReturnType<typeof describeDispatch>;

/** Returns the open dispatches, and those that just failed and were not requested again. */
export function selectCurrentDispatches(newestFirst: Dispatch[], now: number): Dispatch[] {
  return newestFirst.filter((dispatch) => {
    const failure = dispatch.entries.find(({ kind }) => kind === 'failed');
    if (!failure) return isDispatchOpen(dispatch);
    const newestOfService = newestFirst.find(({ service }) => service === dispatch.service);
    return (
      dispatch === newestOfService &&
      now - Date.parse(failure.createdAt) < FAILURE_BANNER_DURATION_MS
    );
  });
}

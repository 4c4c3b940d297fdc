import { useState } from 'react';

import { useNow } from '@/hooks/useNow';
import type { Dispatch } from '@/lib/api/types';
import { describeDispatch, type DispatchDescription } from '@/lib/dispatch/dispatch-status';
import { SECOND_MS } from '@/lib/time/durations';

/** Describes `dispatch` as its deadline passes. Give the calling component `key={dispatch.id}`. */
export function useDispatchDescription(dispatch: Dispatch): DispatchDescription {
  const now = useNow(SECOND_MS);
  const [mountedAt] = useState(now);
  // A dispatch is not shown before it exists, so a later `createdAt` means that this clock is behind.
  const clockLagMs = Math.max(Date.parse(dispatch.createdAt) - mountedAt, 0);
  return describeDispatch(dispatch, now + clockLagMs);
}

import { keepPreviousData } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { AlertRuleInput } from '@/lib/alert-rules/rule';

const SLIDER_DEBOUNCE_MS = 300;

/** What `rule` would have done over the last 7 days. The server also validates the zone. */
export function useRulePreview(cameraId: string, rule: AlertRuleInput) {
  const loiterSeconds = useDebouncedValue(rule.loiterSeconds, SLIDER_DEBOUNCE_MS);
  return useApi().useQuery(
    'post',
    '/cameras/{cameraId}/alert-rule/preview',
    { params: { path: { cameraId } }, body: { ...rule, loiterSeconds } },
    {
      enabled: useConnectivity().isOnline,
      // A result is relative to the saved rule, so it must not outlive a save.
      gcTime: 0,
      meta: { isPersisted: false },
      placeholderData: keepPreviousData,
    },
  );
}

export type RulePreviewQuery = ReturnType<typeof useRulePreview>;

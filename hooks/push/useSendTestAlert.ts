import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { readBody } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { showToast, type Toast } from '@/lib/stores/toast-store';

import { usePushRegistration } from './usePushRegistration';

type Outcome = Schemas['TestAlertOutcome'];

const OUTCOME_TOASTS: Record<Outcome, Toast> = {
  accepted: { message: 'Test alert sent' },
  not_registered: {
    tone: 'danger',
    message: 'This phone couldn’t be set up for notifications. Restart the app and try again.',
  },
  rejected: {
    tone: 'danger',
    message: 'The notification service refused the alert. Contact your Yardlight provider.',
  },
  unavailable: {
    tone: 'danger',
    message: 'The notification service isn’t answering. Try again in a few minutes.',
  },
};

/** Registers the phone again first, so that a test also repairs a lost registration. */
export function useSendTestAlert() {
  const { client } = useApi();
  const { refetch: renewRegistration } = usePushRegistration();

  async function sendTestAlert(): Promise<Outcome> {
    const { error } = await renewRegistration();
    if (error instanceof ApiError) throw error;
    return (await readBody(client.POST('/me/push-device/test'))).outcome;
  }

  return useMutation({
    mutationFn: sendTestAlert,
    onSuccess: (outcome) => showToast(OUTCOME_TOASTS[outcome]),
  });
}

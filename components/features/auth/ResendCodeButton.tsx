import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useApi } from '@/hooks/useApi';
import { useNow } from '@/hooks/useNow';
import { showToast } from '@/lib/stores/toast-store';
import { formatClockDuration, SECOND_MS } from '@/lib/time/durations';

const RESEND_DELAY_MS = 30 * SECOND_MS;

export function ResendCodeButton({ email }: { email: string }) {
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const codeRequest = useApi().useMutation('post', '/auth/code/request', {
    onSuccess: () => {
      setSentAt(Date.now());
      showToast({ message: 'A new code is on its way' });
    },
  });
  const remainingMs = sentAt + RESEND_DELAY_MS - now;
  const isDelayed = remainingMs >= SECOND_MS;
  return (
    <Button
      variant="ghost"
      label={
        isDelayed ? `Send a new code in ${formatClockDuration(remainingMs)}` : 'Send a new code'
      }
      isDisabled={isDelayed}
      isLoading={codeRequest.isPending}
      onPress={() => codeRequest.mutate({ body: { email } })}
    />
  );
}

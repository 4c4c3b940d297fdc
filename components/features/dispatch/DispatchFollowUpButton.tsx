import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { useCancelDispatch } from '@/hooks/dispatch/useCancelDispatch';
import { useConnectivity } from '@/hooks/useConnectivity';
import { getErrorMessage } from '@/lib/api/errors';
import type { Dispatch } from '@/lib/api/types';
import { isDispatchOpen } from '@/lib/dispatch/dispatch-status';

import { RequestHelpSheet } from './RequestHelpSheet';

/** Asks to cancel an open dispatch. Once it is canceled or has ended, requests help again. */
export function DispatchFollowUpButton({ dispatch }: { dispatch: Dispatch }) {
  const cancellation = useCancelDispatch();
  const { isOnline, getOfflineReason } = useConnectivity();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'request' | null>(null);
  const isOpen = isDispatchOpen(dispatch);

  function closeSheet() {
    setOpenSheet(null);
    cancellation.reset();
  }

  return (
    <>
      {dispatch.isCancelRequested || !isOpen ? (
        <Button
          label={isOpen ? 'I still need help' : 'Request help again'}
          variant="dangerOutline"
          onPress={() => setOpenSheet('request')}
        />
      ) : (
        <>
          <Button
            label="Ask to cancel"
            variant="outline"
            isDisabled={!isOnline}
            onPress={() => setOpenSheet('cancel')}
          />
          <DisabledReason reason={getOfflineReason('Canceling')} />
        </>
      )}
      <ConfirmSheet
        isOpen={openSheet === 'cancel'}
        onClose={closeSheet}
        title="Ask to cancel?"
        message="The monitoring center will try to call off responders. An operator may phone your emergency contacts first."
        confirmLabel="Yes, ask to cancel"
        cancelLabel="Keep the request"
        isLoading={cancellation.isPending}
        errorMessage={cancellation.error ? getErrorMessage(cancellation.error) : undefined}
        onConfirm={() =>
          cancellation.mutate(
            { params: { path: { dispatchId: dispatch.id } } },
            { onSuccess: closeSheet },
          )
        }
      />
      <RequestHelpSheet
        isOpen={openSheet === 'request'}
        onClose={closeSheet}
        camera={{ id: dispatch.cameraId, name: dispatch.location.cameraName }}
        eventId={dispatch.eventId}
        initialService={dispatch.service}
      />
    </>
  );
}

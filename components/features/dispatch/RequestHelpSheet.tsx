import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Sheet } from '@/components/ui/Sheet';
import { useHelpUnavailableReason } from '@/hooks/dispatch/useHelpUnavailableReason';
import { useRequestDispatch } from '@/hooks/dispatch/useRequestDispatch';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { DispatchService } from '@/lib/api/types';
import { DISPATCH_SERVICE_OPTIONS, DISPATCH_SERVICES } from '@/lib/dispatch/dispatch-services';
import { describeRequestFailure, type RequestFailure } from '@/lib/dispatch/request-failure';

import { EmergencyCallButtons } from './EmergencyCallButtons';
import { LocationCard } from './LocationCard';

export interface HelpTarget {
  camera: { id: string; name: string };
  eventId?: string | null;
}

interface RequestHelpSheetProps extends HelpTarget {
  isOpen: boolean;
  onClose: () => void;
  initialService?: DispatchService;
}

function findFailure(error: unknown, unavailableReason: string | null): RequestFailure | null {
  if (error) return describeRequestFailure(error);
  return unavailableReason === null ? null : { title: 'Call for help', message: unavailableReason };
}

/** Asks for the responder type and a confirmation. After any failure it offers the dialer instead. */
export function RequestHelpSheet({
  isOpen,
  onClose,
  camera,
  eventId,
  initialService,
}: RequestHelpSheetProps) {
  const navigation = useNavigation();
  const site = useCurrentSite();
  const request = useRequestDispatch();
  const unavailableReason = useHelpUnavailableReason();
  const [service, setService] = useState(initialService ?? null);

  function closeSheet() {
    onClose();
    request.reset();
    setService(initialService ?? null);
  }

  function sendRequest() {
    if (service === null) return;
    request.mutate(
      { siteId: site.id, cameraId: camera.id, eventId, service },
      {
        onSuccess: ({ id }) => {
          closeSheet();
          navigation.navigate('DispatchStatus', { dispatchId: id });
        },
      },
    );
  }

  const failure = request.isPending ? null : findFailure(request.error, unavailableReason);
  if (failure) {
    const footer = (
      <>
        <EmergencyCallButtons />
        {unavailableReason === null && (
          <Button label="Try again" variant="ghost" onPress={sendRequest} />
        )}
      </>
    );
    return (
      <Sheet isOpen={isOpen} onClose={closeSheet} title={failure.title} footer={footer}>
        <ErrorBanner message={failure.message} />
        <LocationCard site={site} cameraName={camera.name} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <Button
        label={
          service
            ? `Confirm: request ${DISPATCH_SERVICES[service].responder.toLowerCase()}`
            : 'Choose who to send'
        }
        variant={service ? 'danger' : 'secondary'}
        isDisabled={service === null}
        isLoading={request.isPending}
        onPress={sendRequest}
      />
      <Button
        label="Cancel"
        variant="outline"
        isDisabled={request.isPending}
        onPress={closeSheet}
      />
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      // The sheet stays until the outcome is known, so that a failure is always seen.
      onClose={() => !request.isPending && closeSheet()}
      title="Request help"
      subtitle="The monitoring center will contact responders."
      footer={footer}
    >
      <ChoiceTiles
        label="Responder type"
        options={DISPATCH_SERVICE_OPTIONS}
        value={service}
        onChange={setService}
        isDisabled={request.isPending}
      />
      <LocationCard site={site} cameraName={camera.name} />
    </Sheet>
  );
}

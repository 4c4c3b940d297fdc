import { GatewayStatusRow } from '@/components/features/sites/GatewayStatusRow';
import { Section } from '@/components/ui/Section';
import { useCameraRequests } from '@/hooks/camera-setup/useCameraRequests';
import type { Site } from '@/lib/api/types';

import { GatewayStorageCard } from './GatewayStorageCard';
import { RemovalButton } from './RemovalButton';

export function GatewaySection({ site }: { site: Site }) {
  const { removeGateway, reportChange } = useCameraRequests();
  return (
    <Section label="Gateway">
      <GatewayStatusRow site={site} />
      {site.gatewayId !== null && (
        <>
          <GatewayStorageCard siteId={site.id} />
          <RemovalButton
            label="Remove gateway"
            question="Remove this gateway?"
            consequences="Do this if it was stolen or retired. This site gets no alerts or video until you pair a gateway again. Past alerts and their clips are kept."
            sendRequest={removeGateway}
            onRemoved={() => reportChange('Gateway removed')}
          />
        </>
      )}
    </Section>
  );
}

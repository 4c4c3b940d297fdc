import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CompactText } from '@/components/ui/CompactText';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useDiscoveredDevices } from '@/hooks/camera-setup/useDiscoveredDevices';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { getErrorMessage } from '@/lib/api/errors';
import { describeDevice, type DiscoveredDevice, getDeviceName } from '@/lib/cameras/devices';

export function DiscoveredDeviceList({
  onSelect,
}: {
  onSelect: (device: DiscoveredDevice) => void;
}) {
  const {
    data: devices,
    error,
    isPending,
    isFetching,
    refetch,
  } = useDiscoveredDevices(useCurrentSite().id);
  return (
    <View className="gap-2">
      <View className="-mb-2 flex-row items-center justify-between">
        <CompactText>
          <SectionLabel label="On this site’s network" className="shrink" />
          <Button
            label={isFetching ? 'Searching…' : 'Search again'}
            variant="link"
            size="small"
            className="-mr-2"
            isLoading={isFetching}
            onPress={refetch}
          />
        </CompactText>
      </View>
      {isPending && <ListSkeleton rowCount={2} />}
      {error && <ErrorBanner message={getErrorMessage(error)} />}
      {!error && devices?.length === 0 && (
        <Banner
          tone="neutral"
          icon="search"
          title="No cameras found"
          message="Cameras and recorders appear here when ONVIF is on in their settings and they share a network with the gateway."
        />
      )}
      {devices?.map((device) => (
        <ListRow
          key={device.address}
          leading={<IconDisc icon="camera" tone="info" />}
          title={getDeviceName(device)}
          subtitle={describeDevice(device)}
          badge={
            device.addedCameraCount > 0
              ? { tone: 'success', icon: 'check', label: `${device.addedCameraCount} added` }
              : undefined
          }
          onPress={() => onSelect(device)}
        />
      ))}
    </View>
  );
}

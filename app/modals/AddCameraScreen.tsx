import { useNavigation } from '@react-navigation/native';

import { DiscoveredDeviceList } from '@/components/features/camera-setup/DiscoveredDeviceList';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

export function AddCameraScreen() {
  const navigation = useNavigation();
  return (
    <Screen header={<DetailHeader title="Add camera" />}>
      <DiscoveredDeviceList
        onSelect={(device) => navigation.navigate('AddOnvifDevice', { device })}
      />
      <Section label="Not listed?">
        <ListRow
          icon="globe"
          title="Enter an IP address"
          subtitle="For an ONVIF camera or recorder"
          onPress={() => navigation.navigate('AddOnvifDevice', {})}
        />
        <ListRow
          icon="link"
          title="Enter an RTSP address"
          subtitle="For any other camera"
          onPress={() => navigation.navigate('AddRtspCamera')}
        />
      </Section>
    </Screen>
  );
}

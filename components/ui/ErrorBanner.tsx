import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Banner } from './Banner';

/** Shows an error that belongs to no single field. Renders nothing without `message`. */
export function ErrorBanner({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert">
      <Banner tone="danger" icon="error" message={message} />
    </View>
  );
}

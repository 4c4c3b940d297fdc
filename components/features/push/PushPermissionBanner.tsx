import { Banner } from '@/components/ui/Banner';
import { usePushPermission } from '@/hooks/push/usePushPermission';

export function PushPermissionBanner() {
  const { isPushOff, enablePush } = usePushPermission();
  if (!isPushOff) return null;
  return (
    <Banner
      tone="warning"
      icon="bellOff"
      title="Notifications are off"
      message="Alerts appear only in the app."
      action={{ label: 'Turn on', onPress: enablePush }}
    />
  );
}

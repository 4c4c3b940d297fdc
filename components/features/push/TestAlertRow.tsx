import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { usePushPermission } from '@/hooks/push/usePushPermission';
import { usePushRegistration } from '@/hooks/push/usePushRegistration';
import { useSendTestAlert } from '@/hooks/push/useSendTestAlert';
import { useConnectivity } from '@/hooks/useConnectivity';

const ROW_PROPS = { icon: 'bellRinging', title: 'Send a test alert' } as const;

export function TestAlertRow() {
  const { isPushOff } = usePushPermission();
  const { isError: isUnregistered } = usePushRegistration();
  const offlineReason = useConnectivity().getOfflineReason('Testing');
  const mutation = useSendTestAlert();

  if (isPushOff) return <ListRow {...ROW_PROPS} subtitle="Turn on notifications first." />;
  if (offlineReason) return <ListRow {...ROW_PROPS} subtitle={offlineReason} />;
  if (mutation.isPending)
    return <ListRow {...ROW_PROPS} subtitle="Sending…" trailing={<Spinner />} />;
  return (
    <ListRow
      {...ROW_PROPS}
      subtitle={
        isUnregistered ? 'Alerts may not reach this phone' : 'Check that alerts reach this phone'
      }
      trailing={
        isUnregistered ? (
          <Icon name="warning" color="warning" />
        ) : (
          <Icon name="send" color="muted" />
        )
      }
      onPress={() => mutation.mutate()}
    />
  );
}

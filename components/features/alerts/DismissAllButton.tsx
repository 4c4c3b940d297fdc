import { Button } from '@/components/ui/Button';
import { useDismissAll } from '@/hooks/alerts/useDismissAll';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useConnectivity } from '@/hooks/useConnectivity';

export function DismissAllButton({ unreadCount }: { unreadCount: number }) {
  const { isOnline } = useConnectivity();
  const { dismissAll, isDismissing } = useDismissAll(useCurrentSite().id);
  if (unreadCount === 0 || !isOnline) return null;
  return (
    <Button
      label="Dismiss all"
      variant="link"
      size="small"
      isLoading={isDismissing}
      onPress={dismissAll}
    />
  );
}

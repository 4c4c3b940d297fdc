import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useEventUserState } from '@/hooks/alerts/useEventUserState';
import { useConnectivity } from '@/hooks/useConnectivity';
import type { SiteEvent } from '@/lib/api/types';

const UNDO_LABELS = { dismissed: 'Undo dismiss', confirmed: 'Undo mark real' };

/** Dismiss and Mark real, or the undo of either. */
export function EventActions({ event }: { event: SiteEvent }) {
  const { isOnline } = useConnectivity();
  const { optimisticEvent, setUserState } = useEventUserState(event);
  const { userState } = optimisticEvent;
  const buttonProps = { variant: 'outline', isDisabled: !isOnline, className: 'flex-1' } as const;
  return (
    <View className="flex-row gap-2">
      {userState === 'new' ? (
        <>
          <Button {...buttonProps} label="Dismiss" onPress={() => setUserState('dismissed')} />
          <Button {...buttonProps} label="Mark real" onPress={() => setUserState('confirmed')} />
        </>
      ) : (
        <Button
          {...buttonProps}
          label={UNDO_LABELS[userState]}
          icon="undo"
          onPress={() => setUserState('new')}
        />
      )}
    </View>
  );
}

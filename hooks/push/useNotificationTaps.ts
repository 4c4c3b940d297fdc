import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useOpenSite } from '@/hooks/sites/useOpenSite';
import { useServices } from '@/hooks/useServices';
import { parseNotificationTarget } from '@/lib/push/notification-target';

/** Opens the screen that a tapped notification names, in that notification's site. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  const openSite = useOpenSite();

  const openTarget = useEffectEvent((data: unknown) => {
    const target = parseNotificationTarget(data);
    switch (target?.kind) {
      case 'alerts':
        return openSite(target.siteId, { tab: 'Alerts' });
      case 'cameras':
        return openSite(target.siteId, { tab: 'Cameras' });
      case 'dispatch':
        return openSite(target.siteId, {
          route: { name: 'DispatchStatus', params: { dispatchId: target.dispatchId } },
        });
      case 'event':
        return openSite(target.siteId, {
          route: { name: 'AlertDetail', params: { eventId: target.eventId } },
        });
      case 'plan':
        return navigation.navigate('PlanStatus');
    }
  });

  useEffect(() => push.subscribeToTaps((data) => openTarget(data)), [push]);
}

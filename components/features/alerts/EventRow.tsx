import { memo, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useEventUserState } from '@/hooks/alerts/useEventUserState';
import { useOpenEvent } from '@/hooks/alerts/useOpenEvent';
import { useConnectivity } from '@/hooks/useConnectivity';
import type { SiteEvent } from '@/lib/api/types';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';

import { EventCard } from './EventCard';

const DISMISS_SWIPE_DISTANCE = 72;

function renderDismissAction() {
  return (
    <View
      aria-hidden
      className="mb-3 mr-4 w-24 items-center justify-center gap-1 rounded-2xl bg-muted"
    >
      <Icon name="check" size={24} color="neutral" />
      <Text variant="label" color="neutral" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        Dismiss
      </Text>
    </View>
  );
}

/** A list row that opens its event when pressed, and dismisses it when swiped to the left. */
export const EventRow = memo(function EventRow({
  event,
  timeZone,
}: {
  event: SiteEvent;
  timeZone: string;
}) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { isOnline } = useConnectivity();
  const { optimisticEvent, setUserState } = useEventUserState(event);
  const openEvent = useOpenEvent();
  const canDismiss = isOnline && optimisticEvent.userState === 'new';

  function dismissEvent() {
    swipeableRef.current?.close();
    setUserState('dismissed');
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={canDismiss}
      rightThreshold={DISMISS_SWIPE_DISTANCE}
      // Leaves drags to the right to the stack's back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      renderRightActions={renderDismissAction}
      onSwipeableWillOpen={dismissEvent}
    >
      <View className="bg-background px-4 pb-3">
        <EventCard
          event={optimisticEvent}
          timeZone={timeZone}
          onPress={() => openEvent(event)}
          onDismiss={canDismiss ? dismissEvent : undefined}
        />
      </View>
    </Swipeable>
  );
});

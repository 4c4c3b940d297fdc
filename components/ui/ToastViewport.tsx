import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetStore } from '@/lib/stores/sheet-store';
import { hideToast, useToastStore, type Toast } from '@/lib/stores/toast-store';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { CompactText } from './CompactText';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
const TONE_ICONS = { success: 'checkCircle', danger: 'error', info: 'info' } as const;

function ToastCard({ toast }: { toast: Toast }) {
  const { message, tone = 'success', action } = toast;
  const color = tone === 'danger' ? 'white' : 'onPrimary';

  return (
    <View
      className={mergeClasses(
        'min-h-12 flex-row items-center gap-2.5 rounded-xl px-4',
        tone === 'danger' ? 'bg-emergency' : 'bg-primary',
      )}
      style={{ boxShadow: '0 4px 16px rgba(2, 8, 23, 0.25)' }}
    >
      <Icon name={TONE_ICONS[tone]} color={color} />
      <Text color={color} className="flex-1 py-3 font-medium">
        {message}
      </Text>
      {action && (
        <Pressable
          className="-mr-2 min-h-11 justify-center px-2"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text color={color} className="font-bold underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/**
 * Shows the current toast in the topmost layer. The app has one viewport, and each sheet has its
 * own, identified by `sheetId`, because a native modal covers the app's.
 */
export function ToastViewport({ sheetId }: { sheetId?: string }) {
  const { toast, bottomOffset } = useToastStore();
  const isTopLayer = useSheetStore(({ openIds }) => openIds.at(-1) === sheetId);
  const insets = useSafeAreaInsets();

  // The app's viewport is always mounted, so the timeout continues when a sheet opens or closes.
  useEffect(() => {
    if (!toast || sheetId !== undefined) return;
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, sheetId]);

  if (!toast || !isTopLayer) return null;
  const position = sheetId === undefined ? { bottom: bottomOffset + 12 } : { top: insets.top + 12 };
  return (
    <KeyboardStickyView
      enabled={sheetId === undefined}
      offset={{ opened: insets.bottom }}
      style={{ position: 'absolute', left: 16, right: 16, ...position }}
    >
      <Animated.View key={toast.message} entering={FadeInDown.duration(200)}>
        <CompactText>
          <ToastCard toast={toast} />
        </CompactText>
      </Animated.View>
    </KeyboardStickyView>
  );
}

import { memo, useEffect, useId, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { openSheet, useSheetStore } from '@/lib/stores/sheet-store';

import { IconButton } from './IconButton';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';
import { ToastViewport } from './ToastViewport';

interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Actions that stay visible under the scrolling content. */
  footer?: ReactNode;
  /** False for content that scrolls by itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** Keeps its last children while `isFrozen`, so that a closing sheet does not change. */
const Freeze = memo(
  function Freeze({ children }: { isFrozen: boolean; children: ReactNode }) {
    return children;
  },
  (_, nextProps) => nextProps.isFrozen,
);

/**
 * A modal bottom sheet. Its children are mounted only while it is on screen. Render a sheet that
 * opens on top of another one among that sheet's children.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  footer,
  isScrollable = true,
  children,
}: SheetProps) {
  const sheetId = useId();
  const isPresented = useSheetStore(({ openIds }) => openIds.includes(sheetId));
  const isClosing = useSheetStore(({ closingIds }) => closingIds.includes(sheetId));

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return openSheet(sheetId);
  }, [isOpen, sheetId]);

  if (!isPresented && !isClosing) return null;

  const header = (
    <Freeze isFrozen={!isOpen}>
      <View className="flex-row items-start pb-3 pl-5 pr-2">
        <View className="flex-1 gap-0.5 pt-2">
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle !== undefined && <Text color="muted">{subtitle}</Text>}
        </View>
        <IconButton icon="close" label="Close" iconSize={20} onPress={onClose} />
      </View>
    </Freeze>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <SheetPanel isOpen={isPresented} onClose={onClose} header={header}>
          <Freeze isFrozen={!isOpen}>
            {isScrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                className="grow-0"
                contentContainerClassName="gap-4 px-5 pb-1"
              >
                {children}
              </ScrollView>
            ) : (
              <View className="shrink gap-4 px-5">{children}</View>
            )}
            {footer ? <View className="gap-2 px-5 pt-4">{footer}</View> : null}
          </Freeze>
        </SheetPanel>
        <ToastViewport sheetId={sheetId} />
      </GestureHandlerRootView>
    </Modal>
  );
}

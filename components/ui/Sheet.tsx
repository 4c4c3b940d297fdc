import { memo, useEffect, useId, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { openSheet, useSheetStore } from '@/lib/stores/sheet-store';
import { MAX_FONT_SCALE, MaxFontScaleContext } from '@/lib/theme/font-scale';

import { CompactText } from './CompactText';
import { IconButton } from './IconButton';
import { SheetLayer } from './SheetLayer';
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
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle !== undefined && <Text color="muted">{subtitle}</Text>}
        </View>
        <IconButton icon="close" label="Close" iconSize={20} onPress={onClose} />
      </View>
    </Freeze>
  );

  return (
    <SheetLayer onClose={onClose}>
      {/* A sheet that opens from a header or a footer does not inherit its limit. */}
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <SheetPanel
          isOpen={isPresented}
          onClose={onClose}
          header={<CompactText>{header}</CompactText>}
        >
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
            {footer ? (
              <View className="gap-2 px-5 pt-4">
                <CompactText>{footer}</CompactText>
              </View>
            ) : null}
          </Freeze>
        </SheetPanel>
        <ToastViewport sheetId={sheetId} />
      </MaxFontScaleContext>
    </SheetLayer>
  );
}

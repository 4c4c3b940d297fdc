import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useToastOffset } from '@/hooks/useToastOffset';
import { applyOpacity } from '@/lib/theme/colors';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { CompactText } from './CompactText';
import { OfflineBanner } from './OfflineBanner';

/** Space between the focused input and the keyboard or footer, for the field's error. */
const FOCUSED_INPUT_MARGIN = 56;
const HEADER_GRADIENT_HEIGHT = 130;

interface ScreenProps {
  /** A TabHeader or a DetailHeader. It does not scroll. */
  header?: ReactNode;
  /** Actions that stay above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Draws the gradient behind the header of a top-level screen. */
  hasGradient?: boolean;
  /** False for content that scrolls by itself, such as a FlashList. Such content has no padding. */
  isScrollable?: boolean;
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?: () => Promise<unknown>;
  contentClassName?: string;
  children: ReactNode;
}

function HeaderGradient() {
  const { primary } = useThemeColors();
  const height = useSafeAreaInsets().top + HEADER_GRADIENT_HEIGHT;
  return (
    <LinearGradient
      colors={[applyOpacity(primary, 0.1), applyOpacity(primary, 0)]}
      style={[styles.gradient, { height }]}
    />
  );
}

/** The frame of every screen: safe areas, the offline banner, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  hasGradient = false,
  isScrollable = true,
  onRefresh,
  contentClassName,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const bottomInset = useBottomInset();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const refreshControl = useRefreshControl(onRefresh);
  useToastOffset((tabBarHeight ?? bottomInset) + footerHeight);

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {hasGradient && <HeaderGradient />}
      <CompactText>
        {header}
        {header !== undefined && <OfflineBanner />}
      </CompactText>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.scrollView}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
        >
          <View className={mergeClasses('grow gap-3 px-4 pb-6', contentClassName)}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className={mergeClasses('flex-1', contentClassName)}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? bottomInset }}
          style={{ paddingBottom: bottomInset }}
        >
          <View
            className={mergeClasses(
              'gap-2 border-border bg-background px-4 py-3',
              tabBarHeight === undefined && 'border-t',
            )}
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          >
            <CompactText>{footer}</CompactText>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
  scrollView: { flex: 1 },
});

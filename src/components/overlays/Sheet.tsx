import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCommonTranslation } from '@/infrastructure/localization';
import { createStyleHook, radii, spacing } from '@/infrastructure/theme';

import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { useDialog } from './DialogProvider';
import { IsInSheetContext } from './IsInSheetContext';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';

const MAX_SHEET_WIDTH = 560;
const TALL_SNAP_POINTS = ['100%'];
/** In a window of this height, a tablet in portrait, a full-height sheet would be mostly empty. */
const HIGH_WINDOW_HEIGHT = 1000;
const HIGH_WINDOW_SNAP_POINTS = ['75%'];
const ANIMATION_CONFIG = { duration: 220 };

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose: () => void;
  /** Takes a fixed height, for content whose height changes, such as search results. */
  isTall?: boolean;
  /** Stays below the scrolling content of a tall sheet. */
  footer?: ReactNode;
  /** Asks before closing, so that typed text is not lost by accident. */
  hasUnsavedChanges?: boolean;
}

/** A bottom sheet that is open while it is mounted. Its content scrolls. */
export function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  isTall = false,
  footer,
  hasUnsavedChanges = false,
  children,
}: SheetProps) {
  const styles = useStyles();
  const t = useCommonTranslation();
  const { confirmDiscard } = useDialog();
  const safeArea = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const tallSnapPoints = height >= HIGH_WINDOW_HEIGHT ? HIGH_WINDOW_SNAP_POINTS : TALL_SNAP_POINTS;
  const bottomPadding = { paddingBottom: safeArea.bottom + spacing.lg };
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay label={title} onRequestClose={requestClose}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable tabIndex={-1} onPress={requestClose} style={styles.backdrop} />
      </Animated.View>
      <BottomSheet
        // The default exposes the whole sheet to screen readers as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        snapPoints={isTall ? tallSnapPoints : undefined}
        enableDynamicSizing={!isTall}
        enablePanDownToClose={!hasUnsavedChanges}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        topInset={safeArea.top + spacing.xl}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
        onClose={onClose}
      >
        <SheetScrollView style={[styles.content, bottomPadding]}>
          <View style={styles.header}>
            {leading}
            <View style={styles.titles}>
              <Text role="heading" variant="header" numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
            </View>
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('close')}
              onPress={requestClose}
            />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </SheetScrollView>
        {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
      </BottomSheet>
    </Overlay>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
  titles: { flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  footer: { padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
}));

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/infrastructure/theme';

const MAX_CONTENT_WIDTH = 760;

interface ContentInsets {
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Padding that centres content on a tablet and keeps it clear of the tab bar and safe areas. */
export function useContentInsets(): ContentInsets {
  const { width } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const margin = spacing.lg + Math.max(safeArea.left, safeArea.right);
  return {
    paddingHorizontal: Math.max(margin, (width - MAX_CONTENT_WIDTH) / 2),
    paddingBottom: (tabBarHeight ?? safeArea.bottom) + spacing.md,
  };
}

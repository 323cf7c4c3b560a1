import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCommonTranslation } from '@/infrastructure/localization';
import { BAR_MAX_FONT_SCALE, createStyleHook, spacing } from '@/infrastructure/theme';

import { FileName } from '../content/FileName';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { useContentInsets } from './useContentInsets';

/** Aligns the glyph of an icon button, instead of its touch target, with the screen margin. */
const ICON_BUTTON_OFFSET = -10;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen: a large title and no back button. */
  isRoot?: boolean;
  /** Replaces the back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** `UnderlinedTabs` or breadcrumbs, flush with the bottom border. */
  tabs?: ReactNode;
  /** Controls below the title, such as a segmented control or a search bar. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  isRoot = false,
  leading,
  actions,
  tabs,
  children,
}: HeaderProps) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const { paddingHorizontal } = useContentInsets();
  return (
    <View style={[styles.header, { paddingTop: safeArea.top + spacing.xs, paddingHorizontal }]}>
      <View style={styles.titleRow}>
        {!isRoot && <View style={styles.leading}>{leading ?? <BackButton />}</View>}
        <View style={styles.titles}>
          <FileName
            name={title}
            role="heading"
            variant={isRoot ? 'screenTitle' : 'header'}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          />
          {subtitle ? (
            <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children ? <View style={styles.controls}>{children}</View> : null}
      {tabs}
    </View>
  );
}

function BackButton() {
  const t = useCommonTranslation();
  const navigation = useNavigation();
  return <IconButton icon="arrow-back" label={t('back')} onPress={() => navigation.goBack()} />;
}

const useStyles = createStyleHook((colors) => ({
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 58 },
  leading: { marginLeft: ICON_BUTTON_OFFSET },
  titles: { flex: 1, paddingVertical: 10 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: ICON_BUTTON_OFFSET },
  controls: { gap: spacing.sm, paddingBottom: spacing.md },
}));

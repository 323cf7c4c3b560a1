import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components';
import { spacing } from '@/infrastructure/theme';

import { useSharingTranslation } from '../useSharingTranslation';

interface CoverageNoticeProps {
  uncoveredNames: readonly string[];
  onRenew: () => void;
  isRenewing: boolean;
}

/** Names the members of a group whom its grant does not cover. It goes below the group's row. */
export function CoverageNotice({ uncoveredNames, onRenew, isRenewing }: CoverageNoticeProps) {
  const t = useSharingTranslation();
  if (uncoveredNames.length === 0) return null;
  return (
    <View style={styles.notice}>
      <Banner
        isInline
        icon="person-off"
        message={t('coverage.message', {
          count: uncoveredNames.length,
          names: uncoveredNames.join(', '),
        })}
        action={{ label: t('coverage.renew'), isLoading: isRenewing, onPress: onRenew }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});

import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '@/components';
import { computeUsedFraction, isAlmostFull, type Quota } from '@/features/files/domain/quota';
import { useFormatters } from '@/infrastructure/localization';
import { spacing } from '@/infrastructure/theme';

import { useAdminTranslation } from '../useAdminTranslation';

export function UsageBar(quota: Quota) {
  const t = useAdminTranslation();
  const { formatByteCount } = useFormatters();
  const label = t('usage', {
    used: formatByteCount(quota.usedBytes),
    quota: formatByteCount(quota.quotaBytes),
  });
  return (
    <View style={styles.usage}>
      <Text variant="secondary">{label}</Text>
      <ProgressBar
        fraction={computeUsedFraction(quota)}
        label={t('overview.storage')}
        color={isAlmostFull(quota) ? 'error' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ usage: { gap: spacing.xs, paddingBottom: spacing.xs } });

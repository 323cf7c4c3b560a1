import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '@/components';
import { useFormatters } from '@/infrastructure/localization';
import { spacing } from '@/infrastructure/theme';

import { useAdminTranslation } from '../useAdminTranslation';

const NEARLY_FULL_FRACTION = 0.9;

export function UsageBar({ usedBytes, quotaBytes }: { usedBytes: number; quotaBytes: number }) {
  const t = useAdminTranslation();
  const { formatByteCount } = useFormatters();
  const fraction = usedBytes / quotaBytes;
  const label = t('usage', {
    used: formatByteCount(usedBytes),
    quota: formatByteCount(quotaBytes),
  });
  return (
    <View style={styles.usage}>
      <Text variant="secondary">{label}</Text>
      <ProgressBar
        fraction={fraction}
        label={t('overview.storage')}
        color={fraction >= NEARLY_FULL_FRACTION ? 'error' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ usage: { gap: spacing.xs, paddingBottom: spacing.xs } });

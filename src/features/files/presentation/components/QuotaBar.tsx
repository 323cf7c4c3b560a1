import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Banner, ProgressBar, Text } from '@/components';
import { useFormatters } from '@/infrastructure/localization';
import { spacing } from '@/infrastructure/theme';

import { computeUsedFraction, isAlmostFull, type Quota } from '../../domain/quota';
import { useFilesTranslation } from '../useFilesTranslation';

function getQuotaTone(quota: Quota): 'primary' | 'warning' | 'error' {
  if (computeUsedFraction(quota) >= 1) return 'error';
  return isAlmostFull(quota) ? 'warning' : 'primary';
}

export function QuotaBar({ quota }: { quota: Quota }) {
  const t = useFilesTranslation();
  const { formatByteCount, formatPercent } = useFormatters();
  const fraction = computeUsedFraction(quota);
  return (
    <View style={styles.quota}>
      <View style={styles.labels}>
        <Text variant="secondary" style={styles.usage}>
          {t('quota.usage', {
            usedSize: formatByteCount(quota.usedBytes),
            quotaSize: formatByteCount(quota.quotaBytes),
          })}
        </Text>
        <Text variant="secondary">{formatPercent(fraction)}</Text>
      </View>
      <ProgressBar fraction={fraction} label={t('quota.label')} color={getQuotaTone(quota)} />
    </View>
  );
}

/** Points to the trash of the user's drive, or of a space, once its storage runs short. */
export function QuotaWarning({ quota, spaceId }: { quota: Quota; spaceId?: string }) {
  const t = useFilesTranslation();
  const navigation = useNavigation();
  const tone = getQuotaTone(quota);
  if (tone === 'primary') return null;
  return (
    <Banner
      isInline
      tone={tone}
      icon="storage"
      message={t(tone === 'error' ? 'quota.full' : 'quota.almostFull')}
      action={{
        label: t('quota.openTrash'),
        onPress: () => navigation.navigate('Trash', { spaceId }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  quota: { gap: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.sm },
  usage: { flex: 1 },
});

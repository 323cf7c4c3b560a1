import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, ProgressBar, Text } from '@/components';
import { computeUsedFraction, isAlmostFull } from '@/features/files/domain/quota';
import { useCurrentUser } from '@/infrastructure/api/session';
import { useFormatters } from '@/infrastructure/localization';
import { fileTypeTints, spacing, useTheme } from '@/infrastructure/theme';

import { useStorageUsageQuery } from '../../data/accountQueries';
import { useAccountTranslation } from '../useAccountTranslation';

export function StorageCard(): ReactElement {
  const t = useAccountTranslation();
  const { formatByteCount } = useFormatters();
  const { colors, scheme } = useTheme();
  const user = useCurrentUser();
  const usage = useStorageUsageQuery().data;
  const quota = usage ?? user;
  const { usedBytes, quotaBytes } = quota;
  // In the dark scheme the accent is the primary colour.
  const versionTint = scheme === 'dark' ? fileTypeTints.image : colors.accent;
  const parts =
    usage &&
    ([
      { key: 'files', byteCount: usage.fileBytes, tint: colors.primary },
      { key: 'versions', byteCount: usage.versionBytes, tint: versionTint },
      { key: 'trash', byteCount: usage.trashBytes, tint: fileTypeTints.presentation },
    ] as const);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="rowTitle">{t('storage.title')}</Text>
        <Text variant="secondary">
          {t('storage.usage', {
            used: formatByteCount(usedBytes),
            quota: formatByteCount(quotaBytes),
          })}
        </Text>
      </View>
      <ProgressBar
        label={t('storage.title')}
        fraction={computeUsedFraction(quota)}
        segments={parts?.map(({ byteCount, tint }) => ({
          fraction: byteCount / Math.max(quotaBytes, usedBytes),
          tint,
        }))}
      />
      <View style={styles.legend}>
        {parts?.map(({ key, byteCount, tint }) => (
          <View key={key} style={styles.legendEntry}>
            <View style={[styles.dot, { backgroundColor: tint }]} />
            <Text variant="secondary">
              {t(`storage.${key}`, { size: formatByteCount(byteCount) })}
            </Text>
          </View>
        ))}
      </View>
      {isAlmostFull(quota) && <Banner isInline message={t('storage.almostFull')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, minHeight: 18 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: 4 },
});

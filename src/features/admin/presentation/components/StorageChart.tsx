import { sumBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Card, Text } from '@/components';
import type { CategoryUsage, StorageCategory } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';
import { fileTypeTints, spacing, useTheme } from '@/infrastructure/theme';

import { useAdminTranslation } from '../useAdminTranslation';

const CHART_SIZE = 120;
const RING_WIDTH = 14;
const CENTER = CHART_SIZE / 2;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };

const CATEGORY_TINTS: Record<StorageCategory, string> = {
  students: fileTypeTints.folder,
  staff: fileTypeTints.text,
  classSpaces: fileTypeTints.presentation,
  staffSpaces: fileTypeTints.image,
  crossSchoolSpaces: fileTypeTints.spreadsheet,
};

/** A ring chart. Its legend holds the same values as text. */
export function StorageChart({ usages }: { usages: readonly CategoryUsage[] }) {
  const t = useAdminTranslation();
  const { colors } = useTheme();
  const { formatByteCount } = useFormatters();
  const totalBytes = sumBy(usages, (usage) => usage.usedBytes);

  function getArcLength(arcUsages: readonly CategoryUsage[]): number {
    return (sumBy(arcUsages, (usage) => usage.usedBytes) / (totalBytes || 1)) * CIRCUMFERENCE;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.chart}>
        <View aria-hidden style={styles.ring}>
          <Svg width={CHART_SIZE} height={CHART_SIZE}>
            <Circle {...RING_PROPS} stroke={colors.input} />
            {usages.map((usage, index) => (
              <Circle
                key={usage.category}
                {...RING_PROPS}
                stroke={CATEGORY_TINTS[usage.category]}
                strokeDasharray={[getArcLength([usage]), CIRCUMFERENCE]}
                strokeDashoffset={-getArcLength(usages.slice(0, index))}
              />
            ))}
          </Svg>
        </View>
        <Text variant="rowTitle" allowFontScaling={false}>
          {formatByteCount(totalBytes)}
        </Text>
        <Text variant="secondary" allowFontScaling={false}>
          {t('overview.used')}
        </Text>
      </View>
      <View style={styles.legend}>
        {usages.map(({ category, usedBytes }) => (
          <View key={category} accessible style={styles.legendRow}>
            <View style={[styles.dot, { backgroundColor: CATEGORY_TINTS[category] }]} />
            <Text variant="secondary" style={styles.legendLabel}>
              {t(`categories.${category}`)}
            </Text>
            <Text variant="secondary" color="text" weight="semibold">
              {formatByteCount(usedBytes)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  chart: { width: CHART_SIZE, height: CHART_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  legend: { flexGrow: 1, flexBasis: 180, gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendLabel: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});

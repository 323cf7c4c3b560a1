import { View } from 'react-native';

import { useCommonTranslation } from '@/infrastructure/localization';
import { createStyleHook, radii, sizes, spacing } from '@/infrastructure/theme';

import { Card } from '../content/Card';

export function Skeleton({ rowCount = 6 }: { rowCount?: number }) {
  const styles = useStyles();
  const t = useCommonTranslation();
  return (
    <View accessible aria-busy aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: index % 2 === 0 ? '70%' : '55%' }]} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.control,
    backgroundColor: colors.input,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 14, borderRadius: 7, backgroundColor: colors.input },
  shortLine: { width: '35%', height: 10 },
}));

import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import type { Breadcrumb } from '@/infrastructure/api/generated/schema';
import { sizes, spacing } from '@/infrastructure/theme';

import type { LocalNodeDetail } from '../../data/nodeQueries';
import { useAncestors } from '../../data/useAncestors';
import { useFilesTranslation } from '../useFilesTranslation';
import { useNodeLabels } from '../useNodeLabels';

interface BreadcrumbsProps {
  folder: LocalNodeDetail;
  onSelect: (ancestor: Breadcrumb) => void;
}

export function Breadcrumbs({ folder, onSelect }: BreadcrumbsProps) {
  const ancestors = useAncestors(folder);
  const t = useFilesTranslation();
  const { getDisplayName } = useNodeLabels();
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="navigation"
      aria-label={t('breadcrumbs')}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.bar}
      contentContainerStyle={styles.path}
    >
      {ancestors.map((ancestor) => (
        <Fragment key={ancestor.id}>
          <Touchable role="link" onPress={() => onSelect(ancestor)} style={styles.link}>
            <Text variant="label" color="secondaryText">
              {getDisplayName(ancestor)}
            </Text>
          </Touchable>
          <Icon name="chevron-right" size={16} color="secondaryText" />
        </Fragment>
      ))}
      <Text variant="label" weight="semibold" color="primary">
        {folder.name}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -6, marginHorizontal: -spacing.lg },
  path: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner, Button, Chip, ScrollContent, Text, useSnackbar } from '@/components';
import { useOpenIn } from '@/features/offline/presentation/useOpenIn';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Node } from '@/infrastructure/api/generated/schema';
import { spacing } from '@/infrastructure/theme';

import { useRescanMutation } from '../../data/nodeMutations';
import type { LocalNodeDetail } from '../../data/nodeQueries';
import { getEditableExtension } from '../../domain/fileTypes';
import { getExtension } from '../../domain/nodeNames';
import { findPreviewRestriction } from '../../domain/previewRestrictions';
import { useOpenNodeSheet } from '../nodeSheets';
import { PreviewCard } from '../preview/PreviewCard';
import { useFilesTranslation } from '../useFilesTranslation';
import { FileMetadata } from './FileMetadata';
import { TagChips } from './TagChips';

const MIN_BUTTON_WIDTH = 136;

export function FileOverview({
  node,
  onRefresh,
}: {
  node: LocalNodeDetail;
  onRefresh: () => unknown;
}) {
  const t = useFilesTranslation();
  const openSheet = useOpenNodeSheet();
  const isOnline = useIsOnline();
  const hasContent = node.currentVersionId !== null;
  const canEdit = node.capabilities.canEdit && hasContent;
  const editableExtension = getEditableExtension(node.name);

  return (
    <ScrollContent onRefresh={onRefresh}>
      <ScanNotice node={node} />
      <PreviewCard node={node} />
      {hasContent && <MainActions node={node} />}
      {canEdit && editableExtension && (
        <Banner
          isInline
          tone="neutral"
          message={t('detail.needsConversion', {
            extension: getExtension(node.name),
            editableExtension,
          })}
        />
      )}
      {(canEdit || node.tags.length > 0) && (
        <TagChips node={node}>
          {canEdit && (
            <Chip
              isDashed
              icon="add"
              label={t('tags.chip')}
              accessibilityLabel={t('tags.add')}
              isDisabled={!isOnline}
              onPress={() => openSheet({ type: 'tags', node })}
            />
          )}
        </TagChips>
      )}
      <FileMetadata node={node} />
    </ScrollContent>
  );
}

/** At most two buttons; the header's menu has every action. */
function MainActions({ node }: { node: Node }) {
  const t = useFilesTranslation();
  const openSheet = useOpenNodeSheet();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const { openNode } = useOpenIn();
  const isEditable = node.kind === 'officeDoc' && !findPreviewRestriction(node);
  // With large text, the buttons wrap into one row each.
  const buttonStyle = {
    flexGrow: 1,
    flexBasis: MIN_BUTTON_WIDTH * useWindowDimensions().fontScale,
  };
  const { canShare, canEdit } = node.capabilities;
  return (
    <>
      <View style={styles.actions}>
        {isEditable && (
          <Button
            icon={canEdit ? 'edit' : 'visibility'}
            label={t(canEdit ? 'actions.edit' : 'actions.view')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('Editor', { nodeId: node.id })}
            style={buttonStyle}
          />
        )}
        {!(isEditable && canShare) && (
          <Button
            variant={isEditable ? 'secondary' : 'primary'}
            icon="open-in-new"
            label={t('actions.openIn')}
            onPress={() => openNode(node)}
            style={buttonStyle}
          />
        )}
        {canShare && (
          <Button
            variant="secondary"
            icon="person-add"
            label={t('actions.share')}
            isDisabled={!isOnline}
            onPress={() => openSheet({ type: 'share', node })}
            style={buttonStyle}
          />
        )}
      </View>
      {(canEdit || isEditable) && !isOnline && (
        <Text variant="secondary" align="center">
          {t('detail.offline')}
        </Text>
      )}
    </>
  );
}

function ScanNotice({ node }: { node: Node }) {
  const t = useFilesTranslation();
  const rescan = useRescanMutation(node.id);
  const { showError } = useSnackbar();

  if (node.scanState === 'blocked')
    return <Banner isInline tone="error" icon="block" message={t('scan.blockedMessage')} />;
  if (node.scanState !== 'error') return null;
  return (
    <Banner
      isInline
      icon="gpp-maybe"
      message={t('scan.errorMessage')}
      action={{
        label: t('scan.retry'),
        isLoading: rescan.isPending,
        onPress: () => rescan.mutate(undefined, { onError: showError }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

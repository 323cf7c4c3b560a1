import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';

import { Badge, IconButton, IconTile, Row, Text, useActionRunner, useSnackbar } from '@/components';
import type { Share } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';
import { spacing } from '@/infrastructure/theme';

import { useRenewShareMutation, useRevokeShareMutation } from '../../data/shareMutations';
import { useCopyLink } from '../useCopyLink';
import { useGranteeLabels } from '../useGranteeLabels';
import { useSharingTranslation } from '../useSharingTranslation';
import { CoverageNotice } from './CoverageNotice';
import { GRANTEE_ICON_SIZE, GranteeRow } from './GranteeRow';
import { PermissionBadge } from './PermissionBadge';

export function ShareRow({ share, onEdit }: { share: Share; onEdit: () => void }) {
  const t = useSharingTranslation();
  const { getShareName } = useGranteeLabels();
  const { showError } = useSnackbar();
  const copyLink = useCopyLink();
  const renewal = useRenewShareMutation();

  if (share.grantee) {
    return (
      <>
        <GranteeRow
          grantee={share.grantee}
          trailing={<RevokeButton share={share} />}
          onPress={onEdit}
        >
          <ShareTerms share={share} />
        </GranteeRow>
        <CoverageNotice
          uncoveredNames={share.uncoveredNames}
          isRenewing={renewal.isPending}
          onRenew={() => renewal.mutate(share.id, { onError: showError })}
        />
      </>
    );
  }
  return (
    <Row
      title={getShareName(share)}
      leading={<IconTile icon="link" size={GRANTEE_ICON_SIZE} isRound />}
      trailing={
        <>
          <IconButton
            icon="content-copy"
            color="secondaryText"
            label={t('link.copy')}
            onPress={() => copyLink(share)}
          />
          <RevokeButton share={share} />
        </>
      }
      onPress={onEdit}
    >
      <ShareTerms share={share} />
    </Row>
  );
}

function ShareTerms({ share }: { share: Share }) {
  const t = useSharingTranslation();
  const { formatDate } = useFormatters();
  return (
    <View style={styles.terms}>
      <PermissionBadge permission={share.permission} />
      {!share.isActive && <Badge tone="warning" icon="pause" label={t('shares.paused')} />}
      {share.expiryDate !== null && (
        <Text variant="secondary">
          {t('shares.until', { date: formatDate(parseISO(share.expiryDate)) })}
        </Text>
      )}
    </View>
  );
}

function RevokeButton({ share }: { share: Share }) {
  const t = useSharingTranslation();
  const runAction = useActionRunner();
  const mutation = useRevokeShareMutation();
  const name = useGranteeLabels().getShareName(share);

  function revokeShare() {
    return runAction(() => mutation.mutateAsync(share.id), {
      confirmation: {
        title: t('shares.revokeTitle'),
        message: share.grantee
          ? t('shares.revokeMessage', { name })
          : t('shares.revokeLinkMessage'),
        confirmLabel: t('shares.revokeConfirm'),
        isDestructive: true,
      },
      successMessage: t('shares.revoked'),
    });
  }

  return (
    <IconButton
      icon="close"
      color="secondaryText"
      label={t('shares.revoke', { name })}
      isDisabled={mutation.isPending}
      onPress={revokeShare}
    />
  );
}

const styles = StyleSheet.create({
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});

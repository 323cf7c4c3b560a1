import { ActionSheet, Avatar, useActionRunner, useOfflineReason } from '@/components';
import type { SchoolUser } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { useDeleteStorageMutation, useSignOutUserMutation } from '../../data/adminMutations';
import { useAdminTranslation } from '../useAdminTranslation';
import type { QuotaEdit } from './QuotaSheet';

interface UserActionSheetProps {
  user: SchoolUser;
  onEditQuota: (edit: QuotaEdit) => void;
  onClose: () => void;
}

export function UserActionSheet({ user, onEditQuota, onClose }: UserActionSheetProps) {
  const t = useAdminTranslation();
  const { formatByteCount } = useFormatters();
  const runAction = useActionRunner();
  const disabledReason = useOfflineReason();
  const signOutMutation = useSignOutUserMutation();
  const deleteStorageMutation = useDeleteStorageMutation();
  const { id, displayName: name, quotaBytes } = user;

  function signOutUser() {
    return runAction(() => signOutMutation.mutateAsync(id), {
      confirmation: {
        title: t('users.signOutTitle', { name }),
        message: t('users.signOutMessage'),
        confirmLabel: t('users.signOut'),
      },
      successMessage: t('users.signedOut', { name }),
    });
  }

  function deleteStorage() {
    return runAction(() => deleteStorageMutation.mutateAsync(id), {
      confirmation: {
        title: t('users.deleteStorageTitle', { name }),
        message: t('users.deleteStorageMessage', { size: formatByteCount(user.usedBytes) }),
        confirmLabel: t('users.deleteStorageLabel'),
        isDestructive: true,
      },
      successMessage: t('users.storageDeleted'),
    });
  }

  return (
    <ActionSheet
      title={name}
      subtitle={t(`roles.${user.role}`)}
      leading={<Avatar userId={id} name={name} />}
      onClose={onClose}
      actions={[
        {
          label: t('quota.change'),
          icon: 'data-usage',
          disabledReason,
          onPress: () => onEditQuota({ subject: { userIds: [id] }, subjectName: name, quotaBytes }),
        },
        {
          label: t('users.signOut'),
          icon: 'logout',
          disabledReason,
          isHidden: user.state === 'inactive',
          onPress: signOutUser,
        },
        {
          label: t('users.deleteStorage'),
          icon: 'delete-forever',
          disabledReason,
          isDestructive: true,
          isHidden: user.state !== 'inactive',
          onPress: deleteStorage,
        },
      ]}
    />
  );
}

import { GroupedCard, OptionSheet, Row, useActionRunner } from '@/components';
import type { SpaceMember, SpaceRole } from '@/infrastructure/api/generated/schema';
import { useCurrentUser } from '@/infrastructure/api/session';
import { useCommonTranslation } from '@/infrastructure/localization';

import { useRemoveMemberMutation, useSetRoleMutation } from '../../data/spaceMutations';
import { useRoleOptions } from '../useRoleOptions';
import { useSpacesTranslation } from '../useSpacesTranslation';

export function MemberSheet({ member, onClose }: { member: SpaceMember; onClose: () => void }) {
  const { grantee, spaceId } = member;
  const t = useSpacesTranslation();
  const tCommon = useCommonTranslation();
  const roleOptions = useRoleOptions([grantee]);
  const roleMutation = useSetRoleMutation(spaceId);
  const removal = useRemoveMemberMutation(spaceId);
  const runAction = useActionRunner();
  const isCurrentUser = useCurrentUser().id === grantee.id;

  function changeRole(role: SpaceRole) {
    if (role === member.role) return;
    const confirmation = {
      title: t('members.demoteTitle'),
      message: t('members.demoteMessage'),
      confirmLabel: t('members.demote'),
    };
    void runAction(() => roleMutation.mutateAsync({ members: [grantee], role }), {
      confirmation: isCurrentUser ? confirmation : undefined,
    });
  }

  function removeMember() {
    onClose();
    void runAction(() => removal.mutateAsync(grantee), {
      confirmation: {
        title: t('members.removeTitle', { name: grantee.name }),
        message: t('members.removeMessage'),
        confirmLabel: tCommon('remove'),
        isDestructive: true,
      },
    });
  }

  return (
    <OptionSheet
      title={grantee.name}
      options={roleOptions}
      value={member.role}
      onSelect={changeRole}
      onClose={onClose}
    >
      {!isCurrentUser && (
        <GroupedCard>
          <Row
            isDestructive
            icon="person-remove"
            title={t('members.remove')}
            onPress={removeMember}
          />
        </GroupedCard>
      )}
    </OptionSheet>
  );
}

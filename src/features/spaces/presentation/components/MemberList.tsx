import { useState } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Button,
  GroupedCard,
  NextPageFooter,
  QueryContent,
  SectionLabel,
  useSnackbar,
} from '@/components';
import { CoverageNotice } from '@/features/sharing/presentation/components/CoverageNotice';
import { GranteeRow } from '@/features/sharing/presentation/components/GranteeRow';
import type { SpaceMember } from '@/infrastructure/api/generated/schema';

import { useRenewGroupMutation } from '../../data/spaceMutations';
import { useSpaceMembersQuery } from '../../data/spaceQueries';
import { useSpacesTranslation } from '../useSpacesTranslation';
import { AddMembersFlow } from './AddMembersFlow';
import { MemberSheet } from './MemberSheet';

export function MemberList({ spaceId, canManage }: { spaceId: string; canManage: boolean }) {
  const t = useSpacesTranslation();
  const query = useSpaceMembersQuery(spaceId);
  const memberIds = query.data?.map(({ grantee }) => grantee.id) ?? [];
  return (
    <>
      <SectionLabel>{t('members.title')}</SectionLabel>
      {canManage && (
        <AddMembersFlow spaceId={spaceId} memberIds={memberIds}>
          {(startFlow) => (
            <Button
              variant="dashed"
              icon="person-add"
              label={t('members.add')}
              onPress={startFlow}
            />
          )}
        </AddMembersFlow>
      )}
      <QueryContent query={query}>
        {(members) => (
          <GroupedCard>
            {members.map((member) => (
              <MemberRow key={member.grantee.id} member={member} canManage={canManage} />
            ))}
          </GroupedCard>
        )}
      </QueryContent>
      {query.hasNextPage && <NextPageFooter query={query} />}
    </>
  );
}

function MemberRow({ member, canManage }: { member: SpaceMember; canManage: boolean }) {
  const t = useSpacesTranslation();
  const renewal = useRenewGroupMutation(member.spaceId);
  const { showError } = useSnackbar();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View>
      <GranteeRow
        grantee={member.grantee}
        value={
          <Badge
            tone={member.role === 'manager' ? 'primary' : 'neutral'}
            label={t(`roles.${member.role}.label`)}
          />
        }
        indicator={canManage ? 'dropdown' : undefined}
        onPress={canManage ? () => setIsEditing(true) : undefined}
      />
      {canManage && (
        <CoverageNotice
          uncoveredNames={member.uncoveredNames}
          isRenewing={renewal.isPending}
          onRenew={() => renewal.mutate(member.grantee.id, { onError: showError })}
        />
      )}
      {isEditing && <MemberSheet member={member} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

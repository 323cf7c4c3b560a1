import { useState, type ReactNode } from 'react';

import { FormSheet, OptionList } from '@/components';
import { GranteePickerSheet } from '@/features/sharing/presentation/components/GranteePickerSheet';
import type { Grantee, SpaceRole } from '@/infrastructure/api/generated/schema';

import { useSetRoleMutation } from '../../data/spaceMutations';
import { useRoleOptions } from '../useRoleOptions';
import { useSpacesTranslation } from '../useSpacesTranslation';

interface AddMembersFlowProps {
  spaceId: string;
  memberIds: string[];
  /** Renders the control that starts the flow. */
  children: (startFlow: () => void) => ReactNode;
}

/** Asks for people and classes from the directory, and then for their role. */
export function AddMembersFlow({ spaceId, memberIds, children }: AddMembersFlowProps) {
  const t = useSpacesTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const [grantees, setGrantees] = useState<Grantee[]>([]);
  return (
    <>
      {children(() => setIsPicking(true))}
      {isPicking && (
        <GranteePickerSheet
          title={t('members.add')}
          excludedIds={memberIds}
          onSelect={setGrantees}
          onClose={() => setIsPicking(false)}
        />
      )}
      {grantees.length > 0 && (
        <NewMemberRoleSheet spaceId={spaceId} grantees={grantees} onClose={() => setGrantees([])} />
      )}
    </>
  );
}

interface NewMemberRoleSheetProps {
  spaceId: string;
  grantees: Grantee[];
  onClose: () => void;
}

function NewMemberRoleSheet({ spaceId, grantees, onClose }: NewMemberRoleSheetProps) {
  const t = useSpacesTranslation();
  const mutation = useSetRoleMutation(spaceId);
  const roleOptions = useRoleOptions(grantees);
  const [role, setRole] = useState<SpaceRole>('viewer');
  return (
    <FormSheet
      title={t('members.chooseRole')}
      subtitle={grantees.map(({ name }) => name).join(', ')}
      submission={mutation}
      submitButton={{ label: t('members.addShort') }}
      onSubmit={() => mutation.mutate({ members: grantees, role }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <OptionList options={roleOptions} value={role} onSelect={setRole} />
    </FormSheet>
  );
}

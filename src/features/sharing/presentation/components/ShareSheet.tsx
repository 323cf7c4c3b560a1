import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner, QueryContent, SegmentedControl, Sheet } from '@/components';
import { useIsOnline } from '@/infrastructure/api/connectivity';
import type { Grantee, LinkPolicy } from '@/infrastructure/api/generated/schema';

import { useLinkPolicyQuery } from '../../data/shareQueries';
import { getInitialOptions } from '../../domain/shareOptions';
import { useShareOptionsForm } from '../useShareOptionsForm';
import { useSharingTranslation } from '../useSharingTranslation';
import { InternalShareForm } from './InternalShareForm';
import { LinkForm } from './LinkForm';
import { ShareList } from './ShareList';

const TABS = ['people', 'link'] as const;

interface ShareSheetProps {
  node: { id: string; name: string };
  onClose: () => void;
}

export function ShareSheet({ node, onClose }: ShareSheetProps) {
  const t = useSharingTranslation();
  const policyQuery = useLinkPolicyQuery(node.id);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  return (
    <Sheet
      isTall
      title={t('title', { name: node.name })}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
    >
      <QueryContent query={policyQuery}>
        {(policy) => (
          <>
            <ShareForms nodeId={node.id} policy={policy} onDirtyChange={setHasUnsavedChanges} />
            <ShareList nodeId={node.id} policy={policy} />
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}

interface ShareFormsProps {
  nodeId: string;
  policy: LinkPolicy;
  onDirtyChange: (isDirty: boolean) => void;
}

/** Holds the input of both tabs, so that switching between them loses none. */
function ShareForms({ nodeId, policy, onDirtyChange }: ShareFormsProps) {
  const t = useSharingTranslation();
  const isOnline = useIsOnline();
  const [tab, setTab] = useState<(typeof TABS)[number]>('people');
  const [selection, setSelection] = useState<Grantee[]>([]);
  const linkForm = useShareOptionsForm(
    getInitialOptions(policy, { permission: 'download', expiryDate: policy.defaultExpiryDate }),
  );
  const password = useWatch({ control: linkForm.control, name: 'password' });
  const isDirty = selection.length > 0 || password !== '';
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  return (
    <>
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {!isOnline && <Banner isInline icon="cloud-off" message={t('offline')} />}
      {tab === 'people' ? (
        <InternalShareForm
          nodeId={nodeId}
          policy={policy}
          selection={selection}
          onSelectionChange={setSelection}
        />
      ) : (
        <LinkForm nodeId={nodeId} policy={policy} form={linkForm} />
      )}
    </>
  );
}

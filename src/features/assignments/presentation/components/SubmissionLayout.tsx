import { useState, type PropsWithChildren, type ReactNode } from 'react';

import {
  getVisibleData,
  Header,
  QueryFallback,
  Screen,
  ScrollContent,
  UnderlinedTabs,
} from '@/components';
import { CommentThread } from '@/features/comments/presentation/components/CommentThread';
import { useNodeQuery } from '@/features/files/data/nodeQueries';
import { SyncBanner } from '@/features/sync/presentation/components/SyncBanner';

import { useAssignmentsTranslation } from '../useAssignmentsTranslation';

interface SubmissionLayoutProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  rootNodeId: string;
}

/** Shows `children` under the Files tab. The feedback is the root folder's comment thread. */
export function SubmissionLayout({ rootNodeId, children, ...headerProps }: SubmissionLayoutProps) {
  const t = useAssignmentsTranslation();
  const [tab, setTab] = useState<'files' | 'comments'>('files');
  const rootQuery = useNodeQuery(rootNodeId);
  const root = getVisibleData(rootQuery);
  const options = [
    { value: 'files', label: t('tabs.files') },
    {
      value: 'comments',
      label: [t('tabs.comments'), root?.commentCount].filter(Boolean).join(' · '),
    },
  ] as const;

  const comments = root ? (
    <CommentThread key={root.id} node={root} />
  ) : (
    <ScrollContent>
      <QueryFallback query={rootQuery} />
    </ScrollContent>
  );

  return (
    <Screen>
      <Header
        {...headerProps}
        tabs={<UnderlinedTabs options={options} value={tab} onChange={setTab} />}
      />
      <SyncBanner />
      {tab === 'files' ? children : comments}
    </Screen>
  );
}

import { useState } from 'react';

import { Card, GroupedCard, NextPageFooter, QueryContent, SectionLabel, Text } from '@/components';
import type { LinkPolicy, Share } from '@/infrastructure/api/generated/schema';

import { useShareListQuery } from '../../data/shareQueries';
import { useSharingTranslation } from '../useSharingTranslation';
import { EditShareSheet } from './EditShareSheet';
import { ShareRow } from './ShareRow';

export function ShareList({ nodeId, policy }: { nodeId: string; policy: LinkPolicy }) {
  const t = useSharingTranslation();
  const query = useShareListQuery(nodeId);
  const [editedShare, setEditedShare] = useState<Share>();
  return (
    <>
      <SectionLabel>{t('shares.title')}</SectionLabel>
      <QueryContent query={query}>
        {(shares) =>
          shares.length === 0 ? (
            <Card>
              <Text variant="secondary" align="center">
                {t('shares.empty')}
              </Text>
            </Card>
          ) : (
            <GroupedCard>
              {shares.map((share) => (
                <ShareRow key={share.id} share={share} onEdit={() => setEditedShare(share)} />
              ))}
            </GroupedCard>
          )
        }
      </QueryContent>
      {query.hasNextPage && <NextPageFooter query={query} />}
      {editedShare && (
        <EditShareSheet
          share={editedShare}
          policy={policy}
          onClose={() => setEditedShare(undefined)}
        />
      )}
    </>
  );
}

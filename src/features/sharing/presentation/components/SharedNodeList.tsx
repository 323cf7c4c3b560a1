import { useState } from 'react';

import { Badge, Chip, ChipGroup, EmptyState, QueryList, Text } from '@/components';
import { NodeRow } from '@/features/files/presentation/components/NodeRow';
import type {
  Capabilities,
  ShareDirection,
  SharedNode,
  SharePermission,
} from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { useSharedNodeListQuery } from '../../data/shareQueries';
import { useGranteeLabels } from '../useGranteeLabels';
import { useSharingTranslation } from '../useSharingTranslation';
import { PermissionBadge } from './PermissionBadge';

const DIRECTIONS = ['received', 'given'] as const;

export function SharedNodeList() {
  const t = useSharingTranslation();
  const { formatDay } = useFormatters();
  const [direction, setDirection] = useState<ShareDirection>('received');
  const query = useSharedNodeListQuery(direction);
  const Details = direction === 'received' ? ReceivedDetails : GivenDetails;
  return (
    <QueryList
      query={query}
      items={query.data ?? []}
      getKey={({ node }) => node.id}
      getSectionTitle={({ sharedAt }) => formatDay(sharedAt)}
      renderItem={(item) => <NodeRow node={item.node} subtitle={<Details item={item} />} />}
      header={
        <ChipGroup>
          {DIRECTIONS.map((value) => (
            <Chip
              key={value}
              label={t(`sharedList.${value}`)}
              isSelected={value === direction}
              onPress={() => setDirection(value)}
            />
          ))}
        </ChipGroup>
      }
      emptyState={<EmptyState icon="people" message={t(`sharedList.empty.${direction}`)} />}
    />
  );
}

function getEffectivePermission({ canEdit, canComment }: Capabilities): SharePermission {
  if (canEdit) return 'edit';
  return canComment ? 'comment' : 'view';
}

function ReceivedDetails({ item }: { item: SharedNode }) {
  const t = useSharingTranslation();
  return (
    <>
      <Text variant="secondary">{t('sharedList.from', { name: item.sharedByName })}</Text>
      <PermissionBadge permission={getEffectivePermission(item.node.capabilities)} />
    </>
  );
}

function GivenDetails({ item }: { item: SharedNode }) {
  const t = useSharingTranslation();
  const names = item.grantees.map(useGranteeLabels().getGranteeName).join(', ');
  return (
    <>
      {names !== '' && (
        <Text variant="secondary" numberOfLines={2}>
          {t('sharedList.with', { names })}
        </Text>
      )}
      {item.hasLink && <Badge tone="primary" icon="link" label={t('sharedList.link')} />}
      {item.needsRenewal && (
        <Badge tone="warning" icon="person-off" label={t('sharedList.needsRenewal')} />
      )}
    </>
  );
}

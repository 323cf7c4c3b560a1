import type { StaticScreenProps } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState } from 'react';

import {
  Banner,
  Button,
  CardRow,
  EmptyState,
  Header,
  Icon,
  QueryList,
  Screen,
  Text,
  useActionRunner,
} from '@/components';
import { FileIcon } from '@/features/files/presentation/components/FileIcon';
import { useSpacesQuery } from '@/features/spaces/data/spaceQueries';
import type { TrashEntry } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { useTrashQuery, useTrashWrites } from '../../data/trashQueries';
import { TrashEntrySheet } from '../components/TrashEntrySheet';
import { useTrashTranslation } from '../useTrashTranslation';

export function TrashScreen({ route }: StaticScreenProps<{ spaceId?: string }>) {
  const { spaceId } = route.params;
  const t = useTrashTranslation();
  const query = useTrashQuery(spaceId);
  const space = useSpacesQuery().data?.find(({ id }) => id === spaceId);
  const runAction = useActionRunner();
  const { emptyTrash } = useTrashWrites();
  const [selectedEntry, setSelectedEntry] = useState<TrashEntry | null>(null);
  const entries = query.data ?? [];
  const canEmpty = entries.some((entry) => entry.capabilities.canDeletePermanently);

  function confirmAndEmptyTrash() {
    void runAction(() => emptyTrash(spaceId), {
      confirmation: {
        title: t('emptyTrashTitle'),
        message: t('deleteMessage'),
        confirmLabel: t('emptyTrash'),
        isDestructive: true,
      },
      successMessage: t('emptied'),
    });
  }

  return (
    <Screen>
      <Header
        title={t('title')}
        subtitle={space?.name}
        actions={
          canEmpty && (
            <Button
              variant="text"
              label={t('emptyTrashShort')}
              accessibilityLabel={t('emptyTrash')}
              onPress={confirmAndEmptyTrash}
            />
          )
        }
      />
      <QueryList
        query={query}
        items={entries}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <TrashRow entry={entry} onPress={() => setSelectedEntry(entry)} />}
        header={entries.length > 0 && <Banner isInline tone="neutral" message={t('retention')} />}
        emptyState={<EmptyState icon="delete" title={t('emptyTitle')} message={t('retention')} />}
      />
      {selectedEntry && (
        <TrashEntrySheet entry={selectedEntry} onClose={() => setSelectedEntry(null)} />
      )}
    </Screen>
  );
}

function TrashRow({ entry, onPress }: { entry: TrashEntry; onPress: () => void }) {
  const t = useTrashTranslation();
  const { formatByteCount } = useFormatters();
  const daysLeft = t('daysLeft', {
    count: Math.max(1, differenceInCalendarDays(entry.purgeAt, new Date())),
  });
  return (
    <CardRow
      isFileName
      title={entry.name}
      leading={<FileIcon name={entry.name} kind={entry.kind} />}
      subtitle={
        entry.kind === 'folder' ? daysLeft : `${formatByteCount(entry.sizeBytes)} · ${daysLeft}`
      }
      value={<Icon name="more-vert" color="secondaryText" />}
      onPress={onPress}
    >
      <Text variant="secondary">{t('deletedBy', { name: entry.deletedByName })}</Text>
    </CardRow>
  );
}

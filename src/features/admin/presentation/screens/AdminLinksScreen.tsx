import type { StaticScreenProps } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';

import {
  Badge,
  CardRow,
  EmptyState,
  Header,
  IconButton,
  QueryList,
  Screen,
  SearchBar,
  Text,
  useActionRunner,
} from '@/components';
import { FileIcon } from '@/features/files/presentation/components/FileIcon';
import type { SchoolLink } from '@/infrastructure/api/generated/schema';
import { useFormatters } from '@/infrastructure/localization';

import { useRevokeLinkMutation } from '../../data/adminMutations';
import { useSchoolLinksQuery } from '../../data/adminQueries';
import { NoResultsState } from '../components/NoResultsState';
import { useAdminTranslation } from '../useAdminTranslation';
import { useSearchInput } from '../useSearchInput';

export function AdminLinksScreen({ route }: StaticScreenProps<{ schoolId: string }>) {
  const t = useAdminTranslation();
  const { searchText, searchBarProps } = useSearchInput();
  const query = useSchoolLinksQuery(route.params.schoolId, searchText);

  return (
    <Screen>
      <Header title={t('links.title')}>
        <SearchBar placeholder={t('links.search')} {...searchBarProps} />
      </Header>
      <QueryList
        query={query}
        items={query.data ?? []}
        getKey={(link) => link.id}
        renderItem={(link) => <LinkRow link={link} />}
        emptyState={
          searchText ? (
            <NoResultsState />
          ) : (
            <EmptyState
              icon="link"
              title={t('links.emptyTitle')}
              message={t('links.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

function LinkRow({ link }: { link: SchoolLink }) {
  const t = useAdminTranslation();
  const { formatDate } = useFormatters();
  const runAction = useActionRunner();
  const mutation = useRevokeLinkMutation();
  const name = link.nodeName;

  function revokeLink() {
    return runAction(() => mutation.mutateAsync(link.id), {
      confirmation: {
        title: t('links.revokeTitle'),
        message: t('links.revokeMessage', { name }),
        confirmLabel: t('links.revoke'),
        isDestructive: true,
      },
      successMessage: t('links.revoked'),
    });
  }

  return (
    <CardRow
      isFileName
      leading={<FileIcon name={name} kind={link.nodeKind} />}
      title={name}
      subtitle={
        <>
          <Badge
            tone="primary"
            label={t(link.permission === 'download' ? 'links.download' : 'links.view')}
          />
          {link.hasPassword && <Badge icon="lock" label={t('links.password')} />}
        </>
      }
      trailing={
        <IconButton
          icon="link-off"
          color="error"
          label={t('links.revokeNamed', { name })}
          onPress={revokeLink}
        />
      }
    >
      <Text variant="secondary">
        {t('links.validity', {
          name: link.creatorName,
          date: formatDate(parseISO(link.expiryDate)),
        })}
      </Text>
    </CardRow>
  );
}

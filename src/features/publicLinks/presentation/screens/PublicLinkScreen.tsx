import type { StaticScreenProps } from '@react-navigation/native';

import { Header, QueryFallback, Screen, ScrollContent } from '@/components';

import { useOpenedLinkQuery } from '../../data/publicLinkQueries';
import { LinkErrorState } from '../components/LinkErrorState';
import { LinkNodeView, type LinkNodeProps } from '../components/LinkNodeView';
import { LinkPasswordForm } from '../components/LinkPasswordForm';
import { usePublicLinksTranslation } from '../usePublicLinksTranslation';

export function PublicLinkScreen({ route }: StaticScreenProps<{ token: string }>) {
  const { token } = route.params;
  const t = usePublicLinksTranslation();
  const query = useOpenedLinkQuery(token);

  function renderState() {
    if (query.error) return <LinkErrorState error={query.error} onRetry={query.refetch} />;
    if (query.data === 'passwordRequired') {
      return <LinkPasswordForm key={token} token={token} onLinkChange={query.refetch} />;
    }
    return <QueryFallback query={query} />;
  }

  if (query.data && query.data !== 'passwordRequired') {
    const { node, ...link } = query.data;
    return <LinkNodeView access={{ ...link, token }} node={node} />;
  }
  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent>{renderState()}</ScrollContent>
    </Screen>
  );
}

export function PublicLinkNodeScreen({ route }: StaticScreenProps<LinkNodeProps>) {
  return <LinkNodeView {...route.params} />;
}

import { EmptyState } from '@/components';

import { useAdminTranslation } from '../useAdminTranslation';

export function NoResultsState() {
  const t = useAdminTranslation();
  return (
    <EmptyState icon="search-off" title={t('noResults.title')} message={t('noResults.message')} />
  );
}

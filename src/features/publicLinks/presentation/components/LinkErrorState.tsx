import { EmptyState, ErrorState } from '@/components';
import { hasErrorCode } from '@/infrastructure/api/ApiError';
import { useCommonTranslation } from '@/infrastructure/localization';
import { useTheme } from '@/infrastructure/theme';

import { usePublicLinksTranslation } from '../usePublicLinksTranslation';

export function LinkErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const t = usePublicLinksTranslation();
  const tCommon = useCommonTranslation();
  const { colors } = useTheme();

  if (hasErrorCode(error, 'link_unavailable')) {
    return (
      <EmptyState
        icon="link-off"
        tint={colors.secondaryText}
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    );
  }
  if (hasErrorCode(error, 'link_locked')) {
    return (
      <EmptyState
        icon="lock-clock"
        tint={colors.warning}
        title={t('locked.title')}
        message={t('locked.message', { count: Number(error.details.remainingMinutes) })}
        action={{ label: tCommon('retry'), variant: 'secondary', onPress: onRetry }}
      />
    );
  }
  return <ErrorState error={error} onRetry={onRetry} />;
}

import { getErrorCode, useCommonTranslation, useErrorMessage } from '@/infrastructure/localization';
import { useTheme } from '@/infrastructure/theme';

import { EmptyState } from './EmptyState';

export function OfflineState({ onRetry }: { onRetry?: () => void }) {
  const t = useCommonTranslation();
  const { colors } = useTheme();
  return (
    <EmptyState
      icon="cloud-off"
      tint={colors.warning}
      title={t('states.offlineTitle')}
      message={t('states.offlineMessage')}
      action={onRetry && { label: t('retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

function NoPermissionState() {
  const t = useCommonTranslation();
  const { colors } = useTheme();
  return (
    <EmptyState
      icon="lock"
      tint={colors.secondaryText}
      title={t('states.forbiddenTitle')}
      message={t('states.forbiddenMessage')}
    />
  );
}

/** Selects the offline, no-permission, not-found or general state by the error's code. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const t = useCommonTranslation();
  const getErrorMessage = useErrorMessage();
  const { colors } = useTheme();

  switch (getErrorCode(error)) {
    case 'network_error':
      return <OfflineState onRetry={onRetry} />;
    case 'permission_denied':
      return <NoPermissionState />;
    case 'not_found':
      return (
        <EmptyState
          icon="search-off"
          tint={colors.secondaryText}
          title={t('states.notFoundTitle')}
          message={getErrorMessage(error)}
        />
      );
    default:
      return (
        <EmptyState
          icon="error-outline"
          tint={colors.error}
          title={t('states.errorTitle')}
          message={getErrorMessage(error)}
          action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
        />
      );
  }
}

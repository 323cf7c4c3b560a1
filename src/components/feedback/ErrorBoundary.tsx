import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { useCommonTranslation } from '@/infrastructure/localization';

import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const t = useCommonTranslation();
  return (
    <Screen>
      <EmptyState
        icon="healing"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}

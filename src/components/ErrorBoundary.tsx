import { Component, type ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { i18n } from '@/i18n';

/** Replaces children that threw while rendering with a retry screen. It needs a UiProvider. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen title="">
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          action={{
            label: i18n.t('common.retry'),
            icon: 'refresh',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}

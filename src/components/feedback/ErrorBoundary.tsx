import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenState } from '@/components/ui/ScreenState';
import { i18n } from '@/i18n';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crashed screen tree with a way back. The store, and so a running ride, is unaffected. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScreenState
          icon='alert-circle-outline'
          tone='danger'
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
        >
          <Button
            label={i18n.t('common.crash.action')}
            onPress={() => this.setState({ hasError: false })}
          />
        </ScreenState>
      </Screen>
    );
  }
}

import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';

import { FatalErrorView } from './FatalErrorView';

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  override render() {
    const { failure } = this.state;
    if (failure === null) {
      return this.props.children;
    }
    return (
      <Translation>
        {(t) => (
          <FatalErrorView
            title={t('errors.crashed')}
            message={t('errors.crashedMessage')}
            error={failure.error}
            onRetry={() => this.setState({ failure: null })}
          />
        )}
      </Translation>
    );
  }
}

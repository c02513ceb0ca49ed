import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { Header } from './Header';
import { Screen } from './Screen';

type State = { error: unknown; hasFailed: boolean };

/** Replaces a tree that threw while rendering. "Retry" mounts it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { error: undefined, hasFailed: false };

  static getDerivedStateFromError(error: unknown): State {
    return { error, hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen header={<Translation>{(t) => <Header title={t('appName')} />}</Translation>}>
        <ErrorState error={this.state.error} onRetry={() => this.setState({ hasFailed: false })} />
      </Screen>
    );
  }
}

import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

/** Catches a render error. The runtime is outside it, so a watch keeps running. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return <RecoveryScreen onRecover={() => this.setState({ hasFailed: false })} />;
  }
}

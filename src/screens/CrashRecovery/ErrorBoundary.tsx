import { Component, type ReactNode } from 'react';

import { CrashRecoveryScreen } from './CrashRecoveryScreen';

interface ErrorBoundaryState {
  /** Wrapped, because any value can be thrown, null included. */
  crash: { error: unknown } | null;
}

/** Replaces `children` with a recovery screen after a render error. Reloading remounts them. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { crash: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { crash: { error } };
  }

  override render() {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <CrashRecoveryScreen error={crash.error} onReload={() => this.setState({ crash: null })} />
    );
  }
}

import { Component, type ReactNode } from 'react';

import { ErrorScreen } from './ErrorScreen';

/** Catches a render error. Recovering mounts `children` anew, which resets navigation. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen
        title="Something went wrong"
        message="Your saved talks and scores are safe."
        actionLabel="Back to Library"
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}

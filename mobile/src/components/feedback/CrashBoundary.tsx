import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '@/platform/types';
import { EmptyView } from './EmptyView';

interface CrashBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface CrashBoundaryState {
  hasError: boolean;
}

/** Reports a render error, and remounts `children` on request. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  override state: CrashBoundaryState = { hasError: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.recordError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyView
        icon="alert-triangle"
        title="Something went wrong"
        message="Restart Noonplate to keep going."
        action={{
          label: 'Restart',
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}

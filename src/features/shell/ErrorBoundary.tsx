import { Component } from 'react';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TriangleAlertIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering. Recovery mounts it again from its first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen title="Bench Record">
        <EmptyState
          icon={TriangleAlertIcon}
          title="Something went wrong"
          message="This screen could not be shown. Everything that was saved is still on this device."
        >
          <Button
            label="Back to boards"
            onPress={() => {
              this.setState({ hasError: false });
            }}
          />
        </EmptyState>
      </Screen>
    );
  }
}

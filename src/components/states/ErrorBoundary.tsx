import { Component, type ComponentType, type PropsWithChildren } from 'react';

interface ErrorBoundaryProps extends PropsWithChildren {
  Fallback: ComponentType<{ onRetry(): void }>;
}

class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}

export default ErrorBoundary;

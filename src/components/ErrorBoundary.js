import { Component } from 'react';

/** Replaces its children with `renderFallback(reset)` after a render error. React logs the error. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  reset = () => this.setState({ hasError: false });

  render() {
    return this.state.hasError ? this.props.renderFallback(this.reset) : this.props.children;
  }
}

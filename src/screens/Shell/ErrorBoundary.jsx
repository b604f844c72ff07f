import { Component } from 'react';
import { RestartScreen } from './RestartScreen';

/** Restarts the screens only: sessions, forces and stored records stay as they are. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RestartScreen cause="crash" onRestart={() => this.setState({ hasError: false })} />;
  }
}

import { Component } from 'react';
import { RuntimeContext } from '../context/contexts.js';
import { i18n } from '../i18n/index.js';
import ErrorState from './ErrorState.js';
import PageBackground from './layout/PageBackground.js';

/** Reports a rendering error and lets the user mount its children again. */
export default class ErrorBoundary extends Component {
  static contextType = RuntimeContext;

  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.context.services.crashReporter.reportError(error);
  }

  handleRetry = () => {
    this.props.onReset?.();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <PageBackground>
        <ErrorState message={i18n.t('state.crashMessage')} onRetry={this.handleRetry} />
      </PageBackground>
    );
  }
}

import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';

import { i18n } from '../i18n';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

/** Replaces its children with a retry screen after a render error. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    // An error during startup would otherwise stay behind the splash screen.
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          icon="alert-circle-outline"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}

import { hide } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { i18n } from '@/platform/i18n';
import { Empty, Screen } from '@/ui';

/** A fault while drawing would close a phone's app, and with it stop the queue from sending. */
export class AppBoundary extends Component<{ children: ReactNode }> {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  componentDidCatch() {
    hide();
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    const retry = { label: i18n.t('common.retry'), onPress: () => this.setState({ hasFailed: false }) };
    return (
      <Screen header={null}>
        <Empty icon="alert-circle-outline" title={i18n.t('common.unexpected')} action={retry} />
      </Screen>
    );
  }
}

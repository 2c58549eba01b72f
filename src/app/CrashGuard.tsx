import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { Message } from '../ui/Message';
import { Screen } from '../ui/Screen';

/** Offers a way back to Today, where a screen that fails to draw would leave the app blank. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    const retry = { label: i18n.t('common.retry'), onPress: () => this.setState({ crashed: false }) };
    return (
      <Screen>
        <Message icon="warning" title={i18n.t('startup.crashed')} detail={i18n.t('failure.unknown')} action={retry} />
      </Screen>
    );
  }
}

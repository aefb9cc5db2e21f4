import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { spacing } from '@/theme/theme';

import { Backdrop } from './shared/Backdrop';
import { EmptyState } from './shared/EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Backdrop style={styles.backdrop}>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={i18n.t('common.state.crashTitle')}
          message={i18n.t('common.state.crashMessage')}
          action={{
            label: i18n.t('common.tryAgain'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Backdrop>
    );
  }
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'center', padding: spacing.lg },
});

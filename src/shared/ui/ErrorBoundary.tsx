import errorIcon from '@iconify-icons/material-symbols/error-outline-rounded';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles } from '../theme';
import { EmptyState } from './EmptyState';

function ErrorFallback({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <EmptyState
        icon={errorIcon}
        tone="error"
        message={t('renderError.message')}
        description={t('renderError.description')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const useStyles = defineStyles(colors => ({
  container: { flex: 1, backgroundColor: colors.background },
}));

import offlineIcon from '@iconify-icons/material-symbols/cloud-off-outline-rounded';
import errorIcon from '@iconify-icons/material-symbols/error-outline-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toApiError } from '../api';
import { spacing, type Tone } from '../theme';
import { Button } from './Button';
import { getErrorText } from './errorText';
import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface EmptyStateProps {
  icon: IconSource;
  tone?: Tone;
  message: string;
  description?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tone, message, description, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone ?? 'primary'} size={52} />
      <View style={styles.lines}>
        <Text variant="heading" style={styles.line}>
          {message}
        </Text>
        {description ? (
          <Text variant="bodySmall" color="mutedText" style={styles.line}>
            {description}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Fills the space of content that failed to load. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const { message, reason } = getErrorText(error, t);
  const isNetworkError = toApiError(error).kind === 'network';
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isNetworkError ? offlineIcon : errorIcon}
      tone={isNetworkError ? 'warning' : 'error'}
      message={isNetworkError ? t('unavailableOffline') : message}
      description={reason}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  lines: { maxWidth: 320, gap: spacing.xs },
  line: { textAlign: 'center' },
});

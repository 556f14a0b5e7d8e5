import successIcon from '@iconify-icons/material-symbols/check-circle-outline-rounded';
import { t } from 'i18next';
import { useLayoutEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isTransientError } from '../api';
import { spacing, toneColors, useTheme } from '../theme';
import { getErrorText } from './errorText';
import { Notice, type NoticeProps } from './Notice';

type Toast = Pick<NoticeProps, 'message' | 'description' | 'tone' | 'action'>;

/** Keeps the header's buttons reachable while a toast shows. */
const HEADER_CLEARANCE_DP = 70;
const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

/** `tone` defaults to `success`. An open sheet covers toasts, so a sheet shows errors inline. */
export function showToast(toast: Toast): void {
  const needsAttention = toast.action !== undefined || toast.tone === 'error';
  showMessage({ ...toast, duration: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/** Offers `onRetry` only when the failure is transient. */
export function showErrorToast(error: unknown, onRetry?: () => void): void {
  const { message, reason } = getErrorText(error, t);
  const action =
    onRetry && isTransientError(error) ? { label: t('retry'), onPress: onRetry } : undefined;
  showToast({ tone: 'error', message, description: reason, action });
}

function ToastMessage({ message: toast }: MessageComponentProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { message, description, action, tone = 'success' } = toast as Toast;

  function handleAction() {
    hideMessage();
    action?.onPress();
  }

  return (
    <View style={[styles.container, { paddingTop: insets.top + HEADER_CLEARANCE_DP }]}>
      <Pressable accessible={false} style={styles.target} onPress={() => hideMessage()}>
        <Notice
          message={message}
          description={description}
          tone={tone}
          icon={tone === 'success' ? successIcon : undefined}
          action={action && { label: action.label, onPress: handleAction }}
          style={[styles.toast, { borderColor: colors[toneColors[tone].foreground] }]}
        />
      </Pressable>
    </View>
  );
}

export function ToastHost() {
  // Unmounting during a toast's entrance would start a hide timer that nothing clears.
  useLayoutEffect(() => () => hideMessage(), []);

  return <FlashMessage position="top" MessageComponent={ToastMessage} />;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  target: { width: '100%', maxWidth: 480 },
  toast: { borderWidth: 1 },
});

import errorIcon from '@iconify-icons/material-symbols/error-outline-rounded';
import infoIcon from '@iconify-icons/material-symbols/info-outline-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET_DP, radii, spacing, toneColors, useTheme, type Tone } from '../theme';
import { getErrorText } from './errorText';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeProps {
  message: string;
  description?: string;
  tone?: Tone;
  icon?: IconSource;
  action?: { label: string; onPress: () => void };
  /** Set for a notice that spans the screen, as a bar above or within a list. */
  isFullWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tinted message inside other content. */
export function Notice({ message, description, tone = 'primary', ...props }: NoticeProps) {
  const { icon, action, isFullWidth, style } = props;
  const { colors } = useTheme();
  const { foreground, container } = toneColors[tone];

  return (
    <View
      style={[
        styles.notice,
        isFullWidth && styles.fullWidth,
        { backgroundColor: colors[container] },
        style,
      ]}
    >
      <Icon source={icon ?? (tone === 'error' ? errorIcon : infoIcon)} color={foreground} />
      <View style={styles.lines}>
        <Text variant="label" color={foreground}>
          {message}
        </Text>
        {description ? <Text variant="bodySmall">{description}</Text> : null}
      </View>
      {action && (
        <Touchable style={styles.action} onPress={() => action.onPress()}>
          <Text variant="button" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

interface ErrorNoticeProps extends Pick<NoticeProps, 'action' | 'isFullWidth' | 'style'> {
  error: unknown;
  /** Adds a Retry action. */
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry, ...props }: ErrorNoticeProps) {
  const { t } = useTranslation();
  const { message, reason } = getErrorText(error, t);
  const action = onRetry && { label: t('retry'), onPress: onRetry };
  useAnnouncement(message);

  return <Notice tone="error" message={message} description={reason} action={action} {...props} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  fullWidth: { borderRadius: 0, paddingHorizontal: spacing.lg },
  lines: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: {
    minWidth: MIN_TOUCH_TARGET_DP,
    minHeight: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import offlineIcon from '@iconify-icons/material-symbols/cloud-off-outline-rounded';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectIsConnected, useDeviceSelector, useIsOffline } from '../device';
import { defineStyles, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const isConnected = useDeviceSelector(selectIsConnected);

  if (!isOffline) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon source={offlineIcon} size={16} color="warning" />
      <Text variant="label" color="warning" style={styles.message}>
        {isConnected ? t('serviceUnreachable') : t('offline')}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.warningContainer,
  },
  message: { flexShrink: 1 },
}));

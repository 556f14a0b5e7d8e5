import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../device';
import { useTheme } from '../theme';
import { Icon, type IconSource } from './Icon';
import { ListRow } from './ListRow';

interface ActionRowProps {
  label: string;
  icon: IconSource;
  disabled?: boolean;
  isPending?: boolean;
  onPress: () => void;
}

/** A row of a `RowGroup` that starts a request, and so is disabled offline. */
export function ActionRow({ label, icon, disabled, isPending, onPress }: ActionRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();

  return (
    <ListRow
      aria-label={label}
      aria-busy={isPending}
      title={label}
      titleVariant="button"
      titleColor={isOffline ? 'mutedText' : 'primary'}
      caption={isOffline ? t('offline') : undefined}
      leading={
        isPending ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon source={icon} color={isOffline ? 'mutedText' : 'primary'} />
        )
      }
      disabled={isOffline || isPending || disabled}
      isDimmed={disabled ?? false}
      onPress={() => onPress()}
    />
  );
}

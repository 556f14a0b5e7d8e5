import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../../shared/device';
import { Icon, ListRow, type IconSource } from '../../../../shared/ui';

interface ActionRowProps {
  label: string;
  icon: IconSource;
  disabled?: boolean;
  onPress: () => void;
}

/** A row of a `RowGroup` that starts a request, and so is disabled offline. */
export function ActionRow({ label, icon, disabled, onPress }: ActionRowProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <ListRow
      aria-label={label}
      title={label}
      titleVariant="button"
      titleColor="primary"
      caption={isOffline ? t('offline') : undefined}
      leading={<Icon source={icon} color="primary" />}
      disabled={isOffline || disabled}
      onPress={() => onPress()}
    />
  );
}

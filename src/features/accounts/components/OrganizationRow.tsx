import selectedIcon from '@iconify-icons/material-symbols/radio-button-checked';
import unselectedIcon from '@iconify-icons/material-symbols/radio-button-unchecked';
import { useTranslation } from 'react-i18next';
import { Icon, Initials, ListRow, Text } from '../../../shared/ui';
import type { Organization } from '../model/account';

interface OrganizationRowProps {
  organization: Organization;
  /** Defaults to the organization's name. */
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OrganizationRow(props: OrganizationRowProps) {
  const { organization, accessibilityLabel, isSelected, onPress } = props;
  const { name, isTokenRejected } = organization;
  const { t } = useTranslation('accounts');

  return (
    <ListRow
      role="radio"
      aria-label={accessibilityLabel ?? name}
      aria-checked={isSelected}
      accessibilityHint={isTokenRejected ? t('signInAgain') : undefined}
      title={name}
      caption={isTokenRejected ? undefined : `dev.azure.com/${name}`}
      leading={<Initials id={name} name={name} shape="tile" />}
      trailing={
        <Icon
          source={isSelected ? selectedIcon : unselectedIcon}
          size={22}
          color={isSelected ? 'primary' : 'mutedText'}
        />
      }
      onPress={onPress}
    >
      {isTokenRejected && (
        <Text variant="caption" color="warning">
          {t('signInAgain')}
        </Text>
      )}
    </ListRow>
  );
}

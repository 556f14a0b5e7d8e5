import { useTranslation } from 'react-i18next';
import { Initials, RadioRow, Text } from '../../../shared/ui';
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
    <RadioRow
      aria-label={accessibilityLabel ?? name}
      isChecked={isSelected}
      accessibilityHint={isTokenRejected ? t('signInAgain') : undefined}
      title={name}
      caption={isTokenRejected ? undefined : `dev.azure.com/${name}`}
      leading={<Initials id={name} name={name} shape="tile" />}
      onPress={onPress}
    >
      {isTokenRejected && (
        <Text variant="caption" color="warning">
          {t('signInAgain')}
        </Text>
      )}
    </RadioRow>
  );
}

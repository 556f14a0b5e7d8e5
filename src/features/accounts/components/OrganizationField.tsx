import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../shared/ui';

type OrganizationFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export function OrganizationField(props: OrganizationFieldProps) {
  const { t } = useTranslation('accounts');

  return (
    <TextField
      label={t('organization.label')}
      placeholder={t('organization.placeholder')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

import personIcon from '@iconify-icons/material-symbols/person-outline-rounded';
import { useTranslation } from 'react-i18next';
import type { Identity } from '../../../../shared/api';
import { useDisclosure } from '../../../../shared/hooks';
import { Avatar, Icon, SelectField } from '../../../../shared/ui';
import { IdentityPickerSheet } from '../../../people';
import type { ControlProps } from './controlProps';

export function IdentityControl(props: ControlProps<Identity | string>) {
  const { form, label, value, error, onChange } = props;
  const { t } = useTranslation('workItems');
  const sheet = useDisclosure();
  const identity = typeof value === 'object' ? value : undefined;

  return (
    <>
      <SelectField
        label={label}
        value={typeof value === 'object' ? value.displayName : value}
        placeholder={t('unassigned')}
        leading={identity ? <Avatar identity={identity} size={24} /> : <Icon source={personIcon} />}
        error={error}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <IdentityPickerSheet
          title={label}
          project={form.project}
          selectedIdentity={identity}
          onSelect={onChange}
          onUnassign={() => onChange('')}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

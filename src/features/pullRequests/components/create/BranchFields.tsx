import repositoryIcon from '@iconify-icons/material-symbols/code-blocks-outline-rounded';
import branchIcon from '@iconify-icons/material-symbols/fork-right-rounded';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../../shared/hooks';
import { Icon, OptionSheet, SelectField } from '../../../../shared/ui';
import { BranchSheet } from '../../../repos';
import type { CreateFormState } from '../../hooks/useCreateForm';

export function RepositoryField({ form }: { form: CreateFormState }) {
  const { t } = useTranslation('pullRequests');
  const sheet = useDisclosure();

  function handleSelect(repositoryId: string) {
    if (repositoryId !== form.values.repositoryId) {
      form.setValues({ repositoryId, sourceBranch: '', targetBranch: undefined });
    }
  }

  return (
    <>
      <SelectField
        label={t('create.repository')}
        value={form.repository?.name}
        placeholder={t('create.choose')}
        error={form.getError('repository')}
        leading={<Icon source={repositoryIcon} />}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('create.repository')}
          options={form.repositories?.map(({ id, name }) => ({ value: id, label: name }))}
          query={form.repositoriesQuery}
          selectedValue={form.values.repositoryId}
          onSelect={handleSelect}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

interface BranchFieldProps {
  form: CreateFormState;
  field: 'sourceBranch' | 'targetBranch';
}

export function BranchField({ form, field }: BranchFieldProps) {
  const { t } = useTranslation('pullRequests');
  const sheet = useDisclosure();

  return (
    <>
      <SelectField
        label={t(`create.${field}`)}
        value={form.values[field]}
        placeholder={t('create.choose')}
        error={form.repository && form.getError(field)}
        leading={<Icon source={branchIcon} />}
        disabled={!form.repository}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BranchSheet
          title={t(`create.${field}`)}
          project={form.project}
          repository={form.values.repositoryId}
          selectedBranch={form.values[field]}
          onSelect={branch => form.setValues({ [field]: branch })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

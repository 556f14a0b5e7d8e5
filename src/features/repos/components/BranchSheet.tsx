import branchIcon from '@iconify-icons/material-symbols/fork-right-rounded';
import { useTranslation } from 'react-i18next';
import { Icon, OptionSheet } from '../../../shared/ui';
import { useListBranchesQuery } from '../api/repositoriesApi';
import { useRepository } from '../hooks/useRepository';
import type { RepositoryReference } from '../model/repository';

interface BranchSheetProps extends RepositoryReference {
  /** Defaults to "Branch". */
  title?: string;
  /** Branch names have no `refs/heads/` prefix. */
  selectedBranch?: string;
  onSelect: (branch: string) => void;
  onClose: () => void;
}

/** Selects one of a repository's branches. The default branch is first. */
export function BranchSheet(props: BranchSheetProps) {
  const { project, repository, title, selectedBranch, onSelect, onClose } = props;
  const { t } = useTranslation('repos');
  // A branch that was pushed a moment ago has to be in the list.
  const branchesQuery = useListBranchesQuery(
    { project, repository },
    { refetchOnMountOrArgChange: true },
  );
  const defaultBranch = useRepository({ project, repository })?.defaultBranch;
  const leading = <Icon source={branchIcon} />;

  const options = branchesQuery.currentData
    ?.map(branch => ({
      value: branch,
      label: branch,
      caption: branch === defaultBranch ? t('branch.default') : undefined,
      leading,
    }))
    .sort(
      (left, right) => Number(right.value === defaultBranch) - Number(left.value === defaultBranch),
    );

  return (
    <OptionSheet
      title={title ?? t('branch.title')}
      options={options}
      query={branchesQuery}
      selectedValue={selectedBranch}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

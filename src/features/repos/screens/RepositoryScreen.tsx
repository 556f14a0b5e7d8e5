import repositoryIcon from '@iconify-icons/material-symbols/code-blocks-outline-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { EmptyState, Tabs } from '../../../shared/ui';
import { BranchBar } from '../components/BranchBar';
import { Breadcrumb } from '../components/Breadcrumb';
import { CommitList } from '../components/CommitList';
import { DirectoryList } from '../components/DirectoryList';
import { ShareableScreen } from '../components/ShareableScreen';
import { useRepository } from '../hooks/useRepository';
import { ROOT_PATH } from '../model/paths';
import { getItemWebPath } from '../model/webPaths';

const TAB_NAMES = ['files', 'commits'] as const;

export function RepositoryScreen({ route, navigation }: ScreenProps<'Repository'>) {
  const { t } = useTranslation('repos');
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('files');
  const { project, repository, path } = route.params;
  const defaultBranch = useRepository(route.params)?.defaultBranch;
  const branch = route.params.branch ?? defaultBranch;
  const screenProps = {
    title: repository,
    subtitle: project,
    webPath: getItemWebPath(route.params),
  };

  if (!branch) {
    return (
      <ShareableScreen {...screenProps}>
        <EmptyState
          icon={repositoryIcon}
          message={t('repository.empty')}
          description={t('repository.emptyDescription')}
        />
      </ShareableScreen>
    );
  }

  const branchReference = { project, repository, branch };
  const pathReference = { ...branchReference, path };
  return (
    <ShareableScreen {...screenProps}>
      <BranchBar
        reference={branchReference}
        isDefaultBranch={branch === defaultBranch}
        onBranchChange={selectedBranch => navigation.setParams({ branch: selectedBranch })}
      />
      <Tabs
        tabs={TAB_NAMES.map(value => ({ value, label: t(`repository.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      {tabName === 'files' && path !== ROOT_PATH && <Breadcrumb reference={pathReference} />}
      {tabName === 'files' && <DirectoryList key={`${branch}:${path}`} reference={pathReference} />}
      {tabName === 'commits' && <CommitList key={branch} reference={branchReference} />}
    </ShareableScreen>
  );
}

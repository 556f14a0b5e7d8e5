import repositoryIcon from '@iconify-icons/material-symbols/code-blocks-outline-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProjectTabProps } from '../../../shared/navigation/routes';
import { QueryList, SearchField, Toolbar } from '../../../shared/ui';
import { matchesSearch } from '../../../shared/utils/matchesSearch';
import { useListRepositoriesQuery } from '../api/repositoriesApi';
import { RepositoryRow } from '../components/RepositoryRow';

export function ReposTab({ project }: ProjectTabProps) {
  const { t } = useTranslation('repos');
  const [searchText, setSearchText] = useState('');
  const repositoriesQuery = useListRepositoriesQuery(project);
  const repositories = repositoriesQuery.currentData?.filter(({ name }) =>
    matchesSearch(name, searchText),
  );

  return (
    <>
      <Toolbar>
        <SearchField label={t('list.search')} value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <QueryList
        query={repositoriesQuery}
        items={repositories}
        getKey={repository => repository.name}
        empty={
          searchText.trim()
            ? { icon: repositoryIcon, message: t('list.noMatches') }
            : {
                icon: repositoryIcon,
                message: t('list.empty'),
                description: t('list.emptyDescription'),
              }
        }
        renderItem={({ item }) => <RepositoryRow project={project} repository={item} />}
      />
    </>
  );
}

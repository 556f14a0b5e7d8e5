import projectIcon from '@iconify-icons/material-symbols/folder-open-outline-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScope } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks';
import { QueryList, Screen, SearchField, Toolbar } from '../../../shared/ui';
import { matchesSearch } from '../../../shared/utils/matchesSearch';
import { OrganizationSwitcher, SettingsButton, SwitcherSheet } from '../../accounts';
import { useListProjectsQuery } from '../api/projectsApi';
import { ProjectRow } from '../components/ProjectRow';

export function ProjectsScreen() {
  const { t } = useTranslation('projects');
  const { organization } = useScope();
  const switcherSheet = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const projectsQuery = useListProjectsQuery();
  const projects = projectsQuery.currentData?.filter(({ name }) => matchesSearch(name, searchText));

  return (
    <Screen
      title={organization}
      headerTitle={<OrganizationSwitcher onPress={switcherSheet.open} />}
      headerRight={<SettingsButton />}
    >
      <Toolbar>
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <QueryList
        query={projectsQuery}
        items={projects}
        getKey={project => project.id}
        empty={{ icon: projectIcon, message: searchText.trim() ? t('noMatches') : t('empty') }}
        renderItem={({ item }) => <ProjectRow project={item} />}
      />
      {switcherSheet.isOpen && <SwitcherSheet onClose={switcherSheet.close} />}
    </Screen>
  );
}

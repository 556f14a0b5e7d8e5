import projectIcon from '@iconify-icons/material-symbols/folder-open-outline-rounded';
import noMatchesIcon from '@iconify-icons/material-symbols/search-off-rounded';
import { useTranslation } from 'react-i18next';
import { useRecentProjects } from '../../../shared/hooks';
import { ListSectionHeader, QueryList } from '../../../shared/ui';
import { matchesSearch } from '../../../shared/utils/matchesSearch';
import { useListProjectsQuery, type Project } from '../api/projectsApi';
import { ProjectRow } from './ProjectRow';

/** A project, or the catalog key of a section's title. */
type ProjectListRow = Project | 'recent' | 'others';

interface ProjectListProps {
  searchText: string;
  onClearSearch: () => void;
}

function groupByRecency(projects: Project[], recentNames: string[]): ProjectListRow[] {
  const recent = recentNames.flatMap(name => projects.find(project => project.name === name) ?? []);
  const others = projects.filter(project => !recent.includes(project));
  const hasBothGroups = recent.length > 0 && others.length > 0;
  return hasBothGroups ? ['recent', ...recent, 'others', ...others] : [...recent, ...others];
}

export function ProjectList({ searchText, onClearSearch }: ProjectListProps) {
  const { t } = useTranslation('projects');
  const { recentProjects } = useRecentProjects();
  const projectsQuery = useListProjectsQuery();
  const projects = projectsQuery.currentData?.filter(({ name }) => matchesSearch(name, searchText));

  const noMatchesState = {
    icon: noMatchesIcon,
    message: t('noMatches'),
    description: t('linkAdvice'),
    action: { label: t('showAll'), onPress: onClearSearch },
  };

  return (
    <QueryList
      query={projectsQuery}
      items={projects && groupByRecency(projects, recentProjects)}
      getKey={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      empty={
        searchText.trim()
          ? noMatchesState
          : { icon: projectIcon, message: t('empty'), description: t('emptyAdvice') }
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <ListSectionHeader title={t(item)} />
        ) : (
          <ProjectRow project={item} />
        )
      }
    />
  );
}

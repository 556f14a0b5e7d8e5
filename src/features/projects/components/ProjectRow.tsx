import chevronIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import { useTranslation } from 'react-i18next';
import { useFormatters, useRecentProjects } from '../../../shared/hooks';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { Icon, Initials, ListRow } from '../../../shared/ui';
import type { Project } from '../api/projectsApi';

export function ProjectRow({ project }: { project: Project }) {
  const { t } = useTranslation('projects');
  const { formatRelativeTime } = useFormatters();
  const navigation = useStackNavigation();
  const { addRecentProject } = useRecentProjects();
  const { id, name, description, lastUpdated } = project;
  const updatedText = lastUpdated && t('updated', { time: formatRelativeTime(lastUpdated) });

  function handlePress() {
    navigation.navigate('ProjectHome', { project: name });
    addRecentProject(name);
  }

  return (
    <ListRow
      aria-label={name}
      accessibilityHint={description}
      title={name}
      caption={description || updatedText}
      leading={<Initials id={id} name={name} shape="tile" size={40} />}
      trailing={<Icon source={chevronIcon} />}
      onPress={handlePress}
    />
  );
}

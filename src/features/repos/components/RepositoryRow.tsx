import chevronIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import repositoryIcon from '@iconify-icons/material-symbols/code-blocks-outline-rounded';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/hooks';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { Badge, Icon, IconTile, ListRow } from '../../../shared/ui';
import { ROOT_PATH } from '../model/paths';
import type { Repository } from '../model/repository';

interface RepositoryRowProps {
  project: string;
  repository: Repository;
}

export function RepositoryRow({ project, repository }: RepositoryRowProps) {
  const { t } = useTranslation('repos');
  const { formatFileSize } = useFormatters();
  const navigation = useStackNavigation();
  const { name, defaultBranch: branch, byteCount, isDisabled } = repository;

  if (isDisabled) {
    return (
      <ListRow
        title={name}
        titleColor="mutedText"
        caption={t('list.disabledCaption')}
        leading={<IconTile icon={repositoryIcon} />}
        trailing={<Badge label={t('list.disabledBadge')} tone="warning" />}
      />
    );
  }

  const details = [branch, byteCount && formatFileSize(byteCount)].filter(Boolean).join(' · ');
  const caption = branch ? details : t('list.emptyCaption');
  return (
    <ListRow
      aria-label={name}
      accessibilityHint={caption}
      title={name}
      caption={caption}
      leading={<IconTile icon={repositoryIcon} tone="primary" />}
      trailing={branch ? <Icon source={chevronIcon} /> : <Badge label={t('list.emptyBadge')} />}
      onPress={() =>
        navigation.navigate('Repository', { project, repository: name, branch, path: ROOT_PATH })
      }
    />
  );
}

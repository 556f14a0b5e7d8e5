import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../shared/ui';
import { formatChange, type FileChange } from '../model/fileChange';
import { CHANGE_APPEARANCE } from './changeAppearance';

interface FileChangeRowProps {
  change: FileChange;
  trailing?: ReactNode;
  onPress: () => void;
}

export function FileChangeRow({ change, trailing, onPress }: FileChangeRowProps) {
  const { t } = useTranslation('repos');
  const { title, location } = formatChange(change);
  const caption = [t(`changeType.${change.changeType}`), location].filter(Boolean).join(' · ');

  return (
    <ListRow
      testID="file-change-row"
      aria-label={title}
      accessibilityHint={caption}
      title={title}
      caption={caption}
      leading={<IconTile {...CHANGE_APPEARANCE[change.changeType]} />}
      trailing={trailing}
      onPress={() => onPress()}
    />
  );
}

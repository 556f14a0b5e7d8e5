import chevronIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import documentIcon from '@iconify-icons/material-symbols/description-outline-rounded';
import fileIcon from '@iconify-icons/material-symbols/draft-outline-rounded';
import directoryIcon from '@iconify-icons/material-symbols/folder-rounded';
import imageIcon from '@iconify-icons/material-symbols/image-outline-rounded';
import submoduleIcon from '@iconify-icons/material-symbols/snippet-folder-outline-rounded';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, spacing } from '../../../shared/theme';
import {
  Divider,
  Icon,
  ListRow,
  Skeleton,
  SkeletonBlock,
  type IconSource,
} from '../../../shared/ui';
import { useOpenTreeEntry } from '../hooks/useOpenTreeEntry';
import { getShortCommitId } from '../model/commit';
import { getFileName, isImagePath, isMarkdownPath } from '../model/paths';
import type { BranchReference, TreeEntry } from '../model/repository';

const ICON_SIZE_DP = 22;
const SKELETON_NAME_WIDTHS = ['22%', '30%', '18%', '52%', '34%', '44%', '38%'] as const;

interface TreeEntryRowProps {
  reference: BranchReference;
  entry: TreeEntry;
}

function getEntryIcon({ kind, path }: TreeEntry): IconSource {
  if (kind !== 'file') {
    return kind === 'directory' ? directoryIcon : submoduleIcon;
  }
  if (isImagePath(path)) {
    return imageIcon;
  }
  return isMarkdownPath(path) ? documentIcon : fileIcon;
}

export function TreeEntryRow({ reference, entry }: TreeEntryRowProps) {
  const { t } = useTranslation('repos');
  const openTreeEntry = useOpenTreeEntry(reference);
  const isDirectory = entry.kind === 'directory';
  const isSubmodule = entry.kind === 'submodule';
  const commitId = getShortCommitId(entry.objectId);

  return (
    <ListRow
      title={getFileName(entry.path)}
      titleVariant="body"
      caption={isSubmodule ? t('repository.submodule', { commitId }) : undefined}
      leading={
        <Icon
          source={getEntryIcon(entry)}
          size={ICON_SIZE_DP}
          color={isDirectory ? 'primary' : 'mutedText'}
        />
      }
      trailing={isDirectory && <Icon source={chevronIcon} />}
      onPress={isSubmodule ? undefined : () => openTreeEntry(entry)}
    />
  );
}

/** Placeholders in the shape of `TreeEntryRow`. */
export function TreeSkeleton() {
  const styles = useStyles();

  return (
    <Skeleton>
      {SKELETON_NAME_WIDTHS.map(nameWidth => (
        <View key={nameWidth}>
          <View style={styles.skeletonRow}>
            <SkeletonBlock width={ICON_SIZE_DP} height={ICON_SIZE_DP} />
            <SkeletonBlock width={nameWidth} />
          </View>
          <Divider />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = defineStyles(colors => ({
  skeletonRow: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
}));

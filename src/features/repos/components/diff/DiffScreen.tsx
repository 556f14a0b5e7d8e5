import optionsIcon from '@iconify-icons/material-symbols/tune-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeSkeleton } from '../../../../shared/code';
import { useDisclosure } from '../../../../shared/hooks';
import { IconButton, Screen } from '../../../../shared/ui';
import { useChangeContentQuery } from '../../hooks/useChangeContentQuery';
import { hasLineDiff, type FileChange } from '../../model/fileChange';
import { formatDirectory, getFileName } from '../../model/paths';
import type { RepositoryReference } from '../../model/repository';
import { DiffBody } from './DiffBody';
import { DiffNavigationBar } from './DiffNavigationBar';
import { DiffOptionsSheet } from './DiffOptionsSheet';
import type { ReviewProps } from './reviewProps';

interface DiffScreenProps extends RepositoryReference, ReviewProps {
  changes: readonly FileChange[];
  /** The index in `changes` of the file to show. */
  index: number;
  onIndexChange: (index: number) => void;
  /** A control at the start of the bottom bar. */
  barAccessory?: ReactNode;
  /** The caller's sheets. */
  children?: ReactNode;
}

/** The screen that steps through the changed files of a commit or a pull request. */
export function DiffScreen({
  project,
  repository,
  changes,
  index,
  onIndexChange,
  barAccessory,
  children,
  ...review
}: DiffScreenProps) {
  const { t } = useTranslation('repos');
  const optionsSheet = useDisclosure();
  const reference = { project, repository };
  const change = changes[index];

  // The next file loads after this one, so that they do not compete for a slow connection.
  const { currentData } = useChangeContentQuery(reference, change);
  const isLoaded = change && (currentData !== undefined || !hasLineDiff(change));
  useChangeContentQuery(reference, isLoaded ? changes[index + 1] : undefined);

  return (
    <Screen
      title={getFileName(change?.path ?? '')}
      subtitle={formatDirectory(change?.path ?? '')}
      headerRight={
        <IconButton icon={optionsIcon} label={t('diff.options')} onPress={optionsSheet.open} />
      }
      footer={
        change && (
          <DiffNavigationBar
            changes={changes}
            index={index}
            accessory={barAccessory}
            onIndexChange={onIndexChange}
          />
        )
      }
    >
      {change ? (
        <DiffBody
          key={[change.path, change.oldObjectId, change.newObjectId].join()}
          reference={reference}
          change={change}
          review={review}
        />
      ) : (
        <CodeSkeleton />
      )}
      {optionsSheet.isOpen && <DiffOptionsSheet onClose={optionsSheet.close} />}
      {children}
    </Screen>
  );
}

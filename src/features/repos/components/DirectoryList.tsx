import directoryIcon from '@iconify-icons/material-symbols/folder-open-outline-rounded';
import { useTranslation } from 'react-i18next';
import { QueryList } from '../../../shared/ui';
import { useListDirectoryQuery } from '../api/filesApi';
import { isReadmePath } from '../model/paths';
import type { PathReference } from '../model/repository';
import { Readme } from './Readme';
import { TreeEntryRow, TreeSkeleton } from './TreeEntryRow';

export function DirectoryList({ reference }: { reference: PathReference }) {
  const { t } = useTranslation('repos');
  const directoryQuery = useListDirectoryQuery(reference);
  const entries = directoryQuery.currentData;
  const readme = entries?.find(entry => entry.kind === 'file' && isReadmePath(entry.path));

  return (
    <QueryList
      query={directoryQuery}
      items={entries}
      getKey={entry => entry.path}
      empty={{ icon: directoryIcon, message: t('repository.noFiles') }}
      footer={
        readme && (
          <Readme reference={{ ...reference, path: readme.path }} objectId={readme.objectId} />
        )
      }
      skeleton={<TreeSkeleton />}
      renderItem={({ item }) => <TreeEntryRow reference={reference} entry={item} />}
    />
  );
}

import queryIcon from '@iconify-icons/material-symbols/manage-search-rounded';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../../shared/hooks';
import { Chip, OptionSheet } from '../../../../shared/ui';
import { useListSavedQueriesQuery } from '../api/workListApi';
import type { SavedQuery } from '../model/filters';

interface SavedQueryChipProps {
  project: string;
  value: SavedQuery | undefined;
  onChange: (savedQuery: SavedQuery | undefined) => void;
}

/** Loads the project's saved queries only when its sheet opens. */
export function SavedQueryChip({ project, value, onChange }: SavedQueryChipProps) {
  const { t } = useTranslation('workItems');
  const sheet = useDisclosure();
  const listQuery = useListSavedQueriesQuery(project, { skip: !sheet.isOpen });
  const savedQueries = listQuery.currentData;
  const options = savedQueries && [
    {
      value: null,
      label: t('list.allWorkItems'),
      caption: savedQueries.length === 0 ? t('list.noSavedQueries') : undefined,
    },
    ...savedQueries.map(({ id, name, folder }) => ({ value: id, label: name, caption: folder })),
  ];

  return (
    <>
      <Chip
        label={value?.name ?? t('list.query')}
        accessibilityLabel={value && `${t('list.query')}: ${value.name}`}
        icon={value && queryIcon}
        isActive={value !== undefined}
        opensSheet
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('list.savedQueries')}
          options={options}
          query={listQuery}
          selectedValue={value?.id ?? null}
          onSelect={queryId => onChange(savedQueries?.find(({ id }) => id === queryId))}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

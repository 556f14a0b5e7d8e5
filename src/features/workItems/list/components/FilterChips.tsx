import allTypesIcon from '@iconify-icons/material-symbols/category-outline-rounded';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Icon, SelectChip } from '../../../../shared/ui';
import { PROCESS_QUERY_OPTIONS, useListWorkItemTypesQuery } from '../../api/processApi';
import { toStateOption, toTypeOption } from '../../components/options';
import { StateDot } from '../../components/StateLabel';
import { getDistinctStates, getDoneStateNames, type WorkFilters } from '../model/filters';
import { SavedQueryChip } from './SavedQueryChip';

/** The option value of "Not done". No state has an empty name. */
const NOT_DONE = '';

interface FilterChipsProps {
  project: string;
  filters: WorkFilters;
  onChange: (filters: WorkFilters) => void;
}

export function FilterChips({ project, filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation('workItems');
  const typesQuery = useListWorkItemTypesQuery(project, PROCESS_QUERY_OPTIONS);
  const types = typesQuery.currentData?.filter(({ isCreatable }) => isCreatable);

  function getStatesOfType(typeName: string | undefined) {
    return getDistinctStates(types?.filter(({ name }) => !typeName || name === typeName) ?? []);
  }

  function handleTypeChange(value: string | null) {
    const type = value ?? undefined;
    const state = getStatesOfType(type).find(({ name }) => name === filters.state)?.name;
    onChange({ ...filters, type, state });
  }

  function handleStateChange(value: string | null) {
    const excludedStates =
      value === NOT_DONE ? getDoneStateNames(typesQuery.currentData ?? []) : undefined;
    onChange({ ...filters, state: value || undefined, excludedStates });
  }

  const typeOptions = types && [
    { value: null, label: t('list.allTypes'), leading: <Icon source={allTypesIcon} /> },
    ...types.map(type => toTypeOption(project, type)),
  ];
  const stateOptions = types && [
    { value: null, label: t('list.allStates'), leading: <StateDot color={undefined} /> },
    { value: NOT_DONE, label: t('list.notDone'), leading: <StateDot color={undefined} /> },
    ...getStatesOfType(filters.type).map(toStateOption),
  ];

  return (
    <ChipRow>
      <Chip
        label={t('list.assignedToMe')}
        isActive={filters.isAssignedToMe}
        onPress={() =>
          onChange({ ...filters, isAssignedToMe: !filters.isAssignedToMe || undefined })
        }
      />
      <SelectChip
        title={t('fields.type')}
        options={typeOptions}
        query={typesQuery}
        value={filters.type ?? null}
        fallbackLabel={filters.type}
        onChange={handleTypeChange}
      />
      <SelectChip
        title={t('fields.state')}
        options={stateOptions}
        query={typesQuery}
        value={filters.excludedStates ? NOT_DONE : (filters.state ?? null)}
        fallbackLabel={filters.state ?? t('list.notDone')}
        onChange={handleStateChange}
      />
      <SavedQueryChip
        project={project}
        value={filters.savedQuery}
        onChange={savedQuery => onChange({ savedQuery })}
      />
    </ChipRow>
  );
}

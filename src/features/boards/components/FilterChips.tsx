import anyoneIcon from '@iconify-icons/material-symbols/group-outline-rounded';
import unassignedIcon from '@iconify-icons/material-symbols/person-off-outline-rounded';
import { useTranslation } from 'react-i18next';
import { Avatar, Icon, SelectChip, type Option } from '../../../shared/ui';
import { listDistinctPeople } from '../../sprints';
import type { WorkItem } from '../../workItems';
import { UNASSIGNED_ID, type CardFilter } from '../model/columnContent';

const LEADING_SIZE_DP = 24;

interface FilterChipsProps {
  filter: CardFilter;
  types: string[];
  /** The board's cards, whose assignees are the people to choose from. */
  cards: WorkItem[];
  onChange: (filter: CardFilter) => void;
}

export function FilterChips({ filter, types, cards, onChange }: FilterChipsProps) {
  const { t } = useTranslation(['boards', 'sprints']);
  const assigneeOptions: Option<string | null>[] = [
    {
      value: null,
      label: t('filter.anyAssignee'),
      leading: <Icon source={anyoneIcon} size={LEADING_SIZE_DP} />,
    },
    {
      value: UNASSIGNED_ID,
      label: t('sprints:unassigned'),
      leading: <Icon source={unassignedIcon} size={LEADING_SIZE_DP} />,
    },
    ...listDistinctPeople(cards.map(card => card.assignedTo)).map(person => ({
      value: person.id,
      label: person.displayName,
      leading: <Avatar identity={person} size={LEADING_SIZE_DP} />,
    })),
  ];
  const typeOptions: Option<string | null>[] = [
    { value: null, label: t('filter.anyType') },
    ...types.map(type => ({ value: type, label: type })),
  ];

  function handleAssigneeChange(assigneeId: string | null) {
    const assigneeName = assigneeOptions.find(option => option.value === assigneeId)?.label;
    onChange({ ...filter, assigneeId, assigneeName });
  }

  return (
    <>
      <SelectChip
        title={t('filter.assignee')}
        options={assigneeOptions}
        value={filter.assigneeId}
        fallbackLabel={filter.assigneeName}
        onChange={handleAssigneeChange}
      />
      {(types.length > 1 || filter.type !== null) && (
        <SelectChip
          title={t('filter.type')}
          options={typeOptions}
          value={filter.type}
          fallbackLabel={filter.type ?? undefined}
          onChange={type => onChange({ ...filter, type })}
        />
      )}
    </>
  );
}

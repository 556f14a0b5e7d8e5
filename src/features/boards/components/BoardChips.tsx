import { useTranslation } from 'react-i18next';
import { SelectChip } from '../../../shared/ui';
import type { TeamSelection } from '../../sprints';
import { useBoardSelection } from '../hooks/useBoardSelection';
import { FilterChips } from './FilterChips';

export function BoardChips({ selection }: { selection: TeamSelection }) {
  const { t } = useTranslation('boards');
  const { levels, level, filter, boardQuery, setBoardName, setFilter } =
    useBoardSelection(selection);

  if (!level) {
    return null;
  }
  return (
    <>
      <SelectChip
        title={t('board')}
        options={levels.map(({ name }) => ({ value: name, label: name }))}
        value={level.name}
        isActive={false}
        onChange={setBoardName}
      />
      <FilterChips
        filter={filter}
        types={level.types}
        cards={boardQuery.currentData?.workItems ?? []}
        onChange={setFilter}
      />
    </>
  );
}

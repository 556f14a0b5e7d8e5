import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../shared/ui';
import { PROCESS_QUERY_OPTIONS, useListWorkItemTypesQuery } from '../api/processApi';
import { getAllowedStates } from '../model/process';
import { toStateOption } from './options';

interface StateSheetProps {
  project: string;
  type: string;
  /** The saved state, which determines the allowed transitions. */
  state: string;
  onSelect: (state: string) => void;
  onClose: () => void;
}

export function StateSheet({ project, type, state, ...props }: StateSheetProps) {
  const { t } = useTranslation('workItems');
  const typesQuery = useListWorkItemTypesQuery(project, PROCESS_QUERY_OPTIONS);
  const options = typesQuery.currentData
    ?.filter(({ name }) => name === type)
    .flatMap(workItemType => getAllowedStates(workItemType, state))
    .map(toStateOption);

  return (
    <OptionSheet
      {...props}
      title={t('fields.state')}
      options={options}
      query={typesQuery}
      selectedValue={state}
      isMutation
    />
  );
}

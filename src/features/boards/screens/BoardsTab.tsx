import { useTranslation } from 'react-i18next';
import { usePreference } from '../../../shared/device';
import type { ProjectTabProps } from '../../../shared/navigation/routes';
import { Tabs } from '../../../shared/ui';
import { SprintList, useTeamSelection } from '../../sprints';
import { BoardView } from '../components/BoardView';

export function BoardsTab({ project }: ProjectTabProps) {
  const { t } = useTranslation('boards');
  const selection = useTeamSelection(project);
  const [tab = 'board', setTab] = usePreference<'board' | 'sprints'>(`boardsTab/${project}`);

  return (
    <>
      <Tabs
        tabs={[
          { value: 'board', label: t('board') },
          { value: 'sprints', label: t('sprints') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'board' ? <BoardView selection={selection} /> : <SprintList selection={selection} />}
    </>
  );
}

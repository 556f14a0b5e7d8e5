import teamIcon from '@iconify-icons/material-symbols/group-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, ScrollContent } from '../../../shared/ui';
import type { TeamSelection } from '../hooks/useTeamSelection';
import type { TeamSettings } from '../model/team';

interface TeamViewProps {
  selection: TeamSelection;
  skeleton: ReactNode;
  children: (team: TeamSettings) => ReactNode;
}

/** Renders `children` for a team that has areas, and otherwise its loading, error or empty state. */
export function TeamView({ selection, skeleton, children }: TeamViewProps) {
  const { t } = useTranslation('sprints');
  const { teams, teamId, settings, teamsQuery, settingsQuery, refetchTeam } = selection;

  if (settings && settings.areas.length > 0) {
    return children(settings);
  }
  if (teamId === undefined) {
    return (
      <QueryView query={teamsQuery} data={teams} skeleton={skeleton}>
        {() => <EmptyState icon={teamIcon} message={t('team.none')} />}
      </QueryView>
    );
  }
  return (
    <QueryView query={settingsQuery} data={settings} skeleton={skeleton}>
      {() => (
        <ScrollContent onRefresh={refetchTeam}>
          <EmptyState
            icon={teamIcon}
            message={t('team.noAreas')}
            description={t('team.noAreasAdvice')}
          />
        </ScrollContent>
      )}
    </QueryView>
  );
}

import { useTranslation } from 'react-i18next';
import { OptionSheet, type Option, type SheetProps } from '../../../shared/ui';
import { useListTeamIterationsQuery } from '../api/sprintsApi';
import { useSprintFormatters } from '../hooks/useSprintFormatters';
import type { TeamSettings } from '../model/team';

interface IterationSheetProps extends SheetProps {
  team: TeamSettings;
  selectedPath: string;
  /** Not called for `selectedPath`. */
  onSelect: (path: string, name: string) => void;
}

export function IterationSheet({
  team,
  selectedPath,
  onSelect,
  ...sheetProps
}: IterationSheetProps) {
  const { t } = useTranslation('sprints');
  const { formatDayRange } = useSprintFormatters();
  const iterationsQuery = useListTeamIterationsQuery({
    project: team.project,
    teamId: team.teamId,
  });
  const iterations = iterationsQuery.currentData;

  const options: Option<string>[] | undefined = iterations && [
    { value: team.backlogIterationPath, label: t('backlog'), caption: t('noSprint') },
    ...iterations.map(({ path, name, dates, timeFrame }) => ({
      value: path,
      label: name,
      caption: `${t(`timeFrames.${timeFrame}`)} · ${formatDayRange(dates)}`,
    })),
  ];

  function handleSelect(path: string) {
    const option = options?.find(({ value }) => value === path);
    if (option && path !== selectedPath) {
      onSelect(path, option.label);
    }
  }

  return (
    <OptionSheet
      {...sheetProps}
      options={options}
      query={iterationsQuery}
      selectedValue={selectedPath}
      isMutation
      onSelect={handleSelect}
    />
  );
}

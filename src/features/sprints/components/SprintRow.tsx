import chevronIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import pastIcon from '@iconify-icons/material-symbols/event-available-outline-rounded';
import futureIcon from '@iconify-icons/material-symbols/event-upcoming-outline-rounded';
import currentIcon from '@iconify-icons/material-symbols/date-range-outline-rounded';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { Badge, Icon, IconTile, ListRow } from '../../../shared/ui';
import { useSprintFormatters } from '../hooks/useSprintFormatters';
import type { Sprint } from '../model/sprint';

const TIME_FRAME_ICONS = { past: pastIcon, current: currentIcon, future: futureIcon };

export function SprintRow({ sprint }: { sprint: Sprint }) {
  const { t } = useTranslation('sprints');
  const { formatDayRange } = useSprintFormatters();
  const navigation = useStackNavigation();
  const { name, dates, timeFrame } = sprint.iteration;
  const isCurrent = timeFrame === 'current';

  return (
    <ListRow
      aria-label={name}
      accessibilityHint={`${t(`timeFrames.${timeFrame}`)}, ${formatDayRange(dates)}`}
      title={name}
      caption={formatDayRange(dates)}
      leading={
        <IconTile icon={TIME_FRAME_ICONS[timeFrame]} tone={isCurrent ? 'primary' : 'neutral'} />
      }
      trailing={
        <>
          {isCurrent && <Badge tone="primary" label={t('timeFrames.current')} />}
          <Icon source={chevronIcon} />
        </>
      }
      onPress={() => navigation.navigate('Sprint', { sprint })}
    />
  );
}

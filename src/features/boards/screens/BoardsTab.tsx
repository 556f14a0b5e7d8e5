import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { usePreference } from '../../../shared/device';
import type { ProjectTabProps } from '../../../shared/navigation/routes';
import { defineStyles } from '../../../shared/theme';
import { ChipRow, Tabs, Toolbar } from '../../../shared/ui';
import { SprintList, TeamChip, useTeamSelection } from '../../sprints';
import { BoardChips } from '../components/BoardChips';
import { BoardView } from '../components/BoardView';

export function BoardsTab({ project }: ProjectTabProps) {
  const { t } = useTranslation('boards');
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const selection = useTeamSelection(project);
  const [tab = 'board', setTab] = usePreference<'board' | 'sprints'>(`boardsTab/${project}`);

  return (
    <>
      <View style={isLandscape && styles.singleRow}>
        <Tabs
          tabs={[
            { value: 'board', label: t('board') },
            { value: 'sprints', label: t('sprints') },
          ]}
          value={tab}
          onChange={setTab}
        />
        <View style={isLandscape && styles.toolbar}>
          <Toolbar>
            <ChipRow>
              <TeamChip selection={selection} />
              {tab === 'board' && <BoardChips selection={selection} />}
            </ChipRow>
          </Toolbar>
        </View>
      </View>
      {tab === 'board' ? <BoardView selection={selection} /> : <SprintList selection={selection} />}
    </>
  );
}

// In landscape, two bars would leave room for only one card.
const useStyles = defineStyles(colors => ({
  singleRow: { flexDirection: 'row', backgroundColor: colors.surface },
  toolbar: { flex: 1 },
}));

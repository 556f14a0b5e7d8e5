import standUpIcon from '@iconify-icons/material-symbols/group-outline-rounded';
import burndownIcon from '@iconify-icons/material-symbols/trending-down-rounded';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { defineStyles, spacing } from '../../../shared/theme';
import { Button } from '../../../shared/ui';
import { useGetSprintItemsQuery } from '../api/sprintsApi';
import type { Sprint } from '../model/sprint';
import { QueryPlaceholder } from './QueryPlaceholder';
import { SprintRow } from './SprintRow';
import { SprintSummary } from './SprintSummary';

const SUMMARY_HEIGHT_DP = 86;

export function CurrentSprintCard({ sprint }: { sprint: Sprint }) {
  const { t } = useTranslation('sprints');
  const styles = useStyles();
  const navigation = useStackNavigation();
  const itemsQuery = useGetSprintItemsQuery(sprint);

  return (
    <View>
      <SprintRow sprint={sprint} />
      <View style={styles.details}>
        {itemsQuery.currentData ? (
          <SprintSummary sprint={sprint} workItems={itemsQuery.currentData.workItems} />
        ) : (
          <QueryPlaceholder query={itemsQuery} height={SUMMARY_HEIGHT_DP} />
        )}
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon={burndownIcon}
            label={t('overview')}
            style={styles.button}
            onPress={() => navigation.navigate('Sprint', { sprint })}
          />
          <Button
            icon={standUpIcon}
            label={t('standUp.title')}
            style={styles.button}
            onPress={() => navigation.navigate('Sprint', { sprint, initialTab: 'standUp' })}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  details: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xxs,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.xxs },
  button: { flexGrow: 1 },
}));

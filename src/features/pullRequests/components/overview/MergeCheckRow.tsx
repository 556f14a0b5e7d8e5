import chevronIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../../shared/theme';
import { Badge, Icon, ListRow, MutationButton } from '../../../../shared/ui';
import { useRequeuePolicyEvaluationMutation } from '../../api/policiesApi';
import type { MergeCheck } from '../../model/mergeChecks';
import { canQueueBuild } from '../../model/policy';
import type { PullRequest } from '../../model/pullRequest';
import { CHECK_ICONS } from '../appearance';
import { getMergeCheckText } from './mergeCheckText';

/** With larger text, a badge beside the title would break its words. */
const MAX_BADGE_FONT_SCALE = 1.5;

interface MergeCheckRowProps {
  check: MergeCheck;
  pullRequest: PullRequest;
  onShowUnresolved: () => void;
}

export function MergeCheckRow({ check, pullRequest, onShowUnresolved }: MergeCheckRowProps) {
  const { t } = useTranslation('pullRequests');
  const navigation = useStackNavigation();
  const [requeueEvaluation] = useRequeuePolicyEvaluationMutation();
  const { id: pullRequestId, projectId, projectName } = pullRequest;
  const { title, caption } = getMergeCheckText(check, t);
  const statusLabel = t(`checks.status.${check.status}`);
  const optionalLabel = check.isBlocking ? undefined : t('checks.optional');
  const hasBadge = useWindowDimensions().fontScale <= MAX_BADGE_FONT_SCALE;
  const evaluation = check.kind === 'policy' ? check.evaluation : undefined;
  const isQueueable = evaluation !== undefined && canQueueBuild(evaluation);
  const runId = evaluation?.runId;

  const openRun = runId
    ? () => navigation.navigate('RunDetail', { project: projectName, runId })
    : undefined;
  const handlePress = check.kind === 'threads' ? onShowUnresolved : openRun;

  return (
    <View style={styles.container}>
      <ListRow
        aria-label={`${title}: ${statusLabel}`}
        title={title}
        titleVariant="body"
        caption={hasBadge ? caption : [caption, optionalLabel].filter(Boolean).join(' · ')}
        leading={
          <View accessible role="img" aria-label={statusLabel}>
            <Icon {...CHECK_ICONS[check.status]} />
          </View>
        }
        trailing={
          <>
            {hasBadge && optionalLabel !== undefined && <Badge label={optionalLabel} />}
            {handlePress && !isQueueable && <Icon source={chevronIcon} />}
          </>
        }
        style={styles.row}
        onPress={handlePress}
      />
      {isQueueable && (
        <MutationButton
          label={runId ? t('checks.requeue') : t('checks.queue')}
          variant="text"
          onPress={() =>
            requeueEvaluation({ projectId, pullRequestId, evaluationId: evaluation.id }).unwrap()
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET_DP,
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});

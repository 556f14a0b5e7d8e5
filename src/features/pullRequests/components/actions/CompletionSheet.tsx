import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreference } from '../../../../shared/device';
import { spacing } from '../../../../shared/theme';
import {
  ConfirmSheet,
  ListSkeleton,
  Notice,
  RadioRow,
  RowGroup,
  SwitchRow,
  type SheetProps,
} from '../../../../shared/ui';
import type { Review } from '../../hooks/useReview';
import { MERGE_STRATEGIES, type CompletionOptions } from '../../model/completion';

const DEFAULT_OPTIONS: CompletionOptions = {
  mergeStrategy: 'noFastForward',
  deleteSourceBranch: true,
  transitionWorkItems: false,
};

interface CompletionSheetProps extends SheetProps {
  review: Review;
  repositoryId: string;
  message: string;
  confirmLabel: string;
  onConfirm: (options: CompletionOptions) => Promise<unknown>;
}

/** Asks how to merge, for both Complete and auto-complete. */
export function CompletionSheet(props: CompletionSheetProps) {
  const { review, repositoryId, onConfirm, ...sheetProps } = props;
  const { t } = useTranslation('pullRequests');
  const { policiesQuery, hasSourceMoved } = review;
  const [storedOptions, setOptions] = usePreference<CompletionOptions>(
    `pullRequests/completion/${repositoryId}`,
  );
  const preferredOptions = storedOptions ?? DEFAULT_OPTIONS;

  // If the policies fail to load, every strategy is offered, and the service refuses a wrong one.
  const isLoadingPolicies = !policiesQuery.currentData && !policiesQuery.error;
  const strategies = policiesQuery.currentData?.allowedStrategies ?? MERGE_STRATEGIES;
  const mergeStrategy =
    strategies.find(strategy => strategy === preferredOptions.mergeStrategy) ??
    strategies[0] ??
    preferredOptions.mergeStrategy;
  const options = { ...preferredOptions, mergeStrategy };

  return (
    <ConfirmSheet
      {...sheetProps}
      disabled={hasSourceMoved || isLoadingPolicies}
      onConfirm={() => onConfirm(options)}
    >
      {hasSourceMoved && (
        <Notice
          tone="warning"
          message={t('completion.sourceMoved')}
          description={t('completion.sourceMovedDescription')}
        />
      )}
      <RowGroup>
        {isLoadingPolicies ? (
          <ListSkeleton rowCount={2} />
        ) : (
          strategies.map(strategy => (
            <RadioRow
              key={strategy}
              isChecked={strategy === mergeStrategy}
              title={t(`completion.strategies.${strategy}`)}
              titleVariant="body"
              caption={t(`completion.strategyCaptions.${strategy}`)}
              style={styles.strategy}
              onPress={() => setOptions({ ...options, mergeStrategy: strategy })}
            />
          ))
        )}
      </RowGroup>
      <RowGroup>
        <SwitchRow
          label={t('completion.deleteSourceBranch')}
          value={options.deleteSourceBranch}
          onChange={deleteSourceBranch => setOptions({ ...options, deleteSourceBranch })}
        />
        <SwitchRow
          label={t('completion.transitionWorkItems')}
          value={options.transitionWorkItems}
          onChange={transitionWorkItems => setOptions({ ...options, transitionWorkItems })}
        />
      </RowGroup>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  strategy: { paddingVertical: spacing.sm },
});

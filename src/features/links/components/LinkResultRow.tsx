import chevronIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import linkIcon from '@iconify-icons/material-symbols/link-rounded';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useScope } from '../../../shared/api';
import type { LinkTarget } from '../../../shared/navigation/parseLink';
import { Divider, Icon, IconTile, ListRow } from '../../../shared/ui';
import { getShortCommitId } from '../../repos';

interface LinkResultRowProps {
  target: LinkTarget;
  onPress: () => void;
}

function getTitle(target: LinkTarget, t: TFunction<'links'>): string {
  switch (target.kind) {
    case 'workItem':
      return t('openWorkItem', { id: target.workItemId });
    case 'pullRequest':
      return t('openPullRequest', { id: target.pullRequestId });
    case 'run':
      return t('openRun', { id: target.runId });
    case 'commit':
      return t('openCommit', { id: getShortCommitId(target.commitId) });
  }
}

/** The search result for a typed or pasted link. */
export function LinkResultRow({ target, onPress }: LinkResultRowProps) {
  const { t } = useTranslation('links');
  const { organization } = useScope();
  const title = getTitle(target, t);

  return (
    <>
      <ListRow
        aria-label={title}
        title={title}
        caption={target.organization ?? organization}
        leading={<IconTile icon={linkIcon} tone="primary" size={40} />}
        trailing={<Icon source={chevronIcon} />}
        onPress={onPress}
      />
      <Divider />
    </>
  );
}

import type { TFunction } from 'i18next';
import type { MergeCheck } from '../../model/mergeChecks';
import type { PolicyEvaluation } from '../../model/policy';
import type { Reviewer } from '../../model/pullRequest';

type Translate = TFunction<'pullRequests'>;

interface CheckText {
  title: string;
  caption?: string;
}

function formatNames(reviewers: Reviewer[], t: Translate): string {
  return reviewers.map(({ identity }) => identity.displayName).join(t('checks.nameSeparator'));
}

function getPolicyText(evaluation: PolicyEvaluation, t: Translate): CheckText {
  const { kind, name, status, minimumApproverCount = 1 } = evaluation;
  switch (kind) {
    case 'minimumReviewers':
      return { title: t('checks.approvals', { count: minimumApproverCount }) };
    case 'requiredReviewers':
    case 'comments':
    case 'workItems':
      return { title: t(`checks.${kind}`) };
    case 'build':
    case 'other':
      return { title: name, caption: t(`checks.status.${status}`) };
  }
}

export function getMergeCheckText(check: MergeCheck, t: Translate): CheckText {
  switch (check.kind) {
    case 'draft':
      return { title: t('checks.draft'), caption: t('checks.draftCaption') };
    case 'merge':
      return {
        title: t(`checks.merge.${check.mergeStatus}`),
        caption:
          check.mergeStatus === 'conflicts' ? t('checks.conflictsCaption') : check.failureMessage,
      };
    case 'objections':
      return { title: t('checks.objections'), caption: formatNames(check.reviewers, t) };
    case 'requiredReviewers':
      return { title: t('checks.awaitedReviewers'), caption: formatNames(check.reviewers, t) };
    case 'threads':
      return { title: t('checks.unresolved', { count: check.unresolvedCount }) };
    case 'policy':
      return getPolicyText(check.evaluation, t);
  }
}

import submoduleIcon from '@iconify-icons/material-symbols/snippet-folder-outline-rounded';
import { useTranslation } from 'react-i18next';
import { CodeSkeleton } from '../../../../shared/code';
import { EmptyState, QueryView } from '../../../../shared/ui';
import { useChangeContentQuery } from '../../hooks/useChangeContentQuery';
import { getShortCommitId } from '../../model/commit';
import { hasLineDiff, type FileChange } from '../../model/fileChange';
import type { RepositoryReference } from '../../model/repository';
import { BinaryDiff } from './BinaryDiff';
import { DiffSummary } from './DiffSummary';
import { ImageDiff } from './ImageDiff';
import { NonTextDiffLayout } from './NonTextDiffLayout';
import type { ReviewProps } from './reviewProps';
import { TextDiff } from './TextDiff';

interface DiffBodyProps {
  reference: RepositoryReference;
  change: FileChange;
  review: ReviewProps;
}

function SubmoduleDiff({ change }: { change: FileChange }) {
  const { t } = useTranslation('repos');
  const commitIds = [change.oldObjectId, change.newObjectId].filter(id => id !== undefined);
  const description = commitIds.map(getShortCommitId).join(' → ');

  return (
    <EmptyState
      icon={submoduleIcon}
      tone="neutral"
      message={t('diff.submodule')}
      description={description}
    />
  );
}

/** Loads one changed file, and selects the view for its kind of content. */
export function DiffBody({ reference, change, review }: DiffBodyProps) {
  const contentQuery = useChangeContentQuery(reference, change);

  if (!hasLineDiff(change)) {
    return (
      <NonTextDiffLayout change={change} review={review}>
        {change.isSubmodule ? (
          <SubmoduleDiff change={change} />
        ) : (
          <ImageDiff reference={reference} change={change} />
        )}
      </NonTextDiffLayout>
    );
  }

  const skeleton = (
    <>
      <DiffSummary change={change} />
      <CodeSkeleton />
    </>
  );
  return (
    <QueryView query={contentQuery} data={contentQuery.currentData} skeleton={skeleton}>
      {contents => {
        const [oldContent, newContent] = contents;
        return oldContent?.kind === 'text' && newContent?.kind === 'text' ? (
          <TextDiff
            change={change}
            oldText={oldContent.text}
            newText={newContent.text}
            review={review}
          />
        ) : (
          <NonTextDiffLayout change={change} review={review}>
            <BinaryDiff contents={contents} />
          </NonTextDiffLayout>
        );
      }}
    </QueryView>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { codeColors, CodeLine, CodeViewer, ViewportRow } from '../../../../shared/code';
import { Notice } from '../../../../shared/ui';
import { useDiffOptions } from '../../hooks/useDiffOptions';
import { useFileDiff } from '../../hooks/useFileDiff';
import { buildDiffRows } from '../../model/diff/buildDiffRows';
import { getExpansionRanges } from '../../model/diff/context';
import { getDiffNote } from '../../model/diff/diffNote';
import {
  findRowIndex,
  getPositionKey,
  type DiffRow,
  type LineRange,
} from '../../model/diff/diffRow';
import type { FileChange } from '../../model/fileChange';
import { DiffGap } from './DiffGap';
import { DiffLine, getLineNumbers } from './DiffLine';
import { DiffSummary } from './DiffSummary';
import type { ReviewProps } from './reviewProps';

interface TextDiffProps {
  change: FileChange;
  oldText: string;
  newText: string;
  review: ReviewProps;
}

export function TextDiff({ change, oldText, newText, review }: TextDiffProps) {
  const { annotatedLines, renderAnnotation, initialLine, header, onLinePress } = review;
  const { t } = useTranslation('repos');
  const { isWrapped, ignoresWhitespace } = useDiffOptions();
  const { diff, highlighters } = useFileDiff(change.path, oldText, newText);
  const [expandedRanges, setExpandedRanges] = useState<LineRange[]>([]);
  const { rows, isTruncated } = buildDiffRows(diff, { expandedRanges, annotatedLines });
  const { oldVersion, newVersion } = diff;
  const note = getDiffNote(change, diff);

  function handleExpand(gap: LineRange) {
    setExpandedRanges(ranges => [...ranges, ...getExpansionRanges(gap, newVersion.lines.length)]);
  }

  function renderRow(row: DiffRow) {
    switch (row.kind) {
      case 'gap':
        return <DiffGap gap={row} onExpand={handleExpand} />;
      case 'annotation':
        return (
          <ViewportRow key={getPositionKey(row.position)}>
            {renderAnnotation?.(row.position)}
          </ViewportRow>
        );
      case 'missingNewline':
        return (
          <CodeLine
            lineNumbers={getLineNumbers(diff, {})}
            marker=" "
            spans={[{ text: t('diff.missingNewline'), color: codeColors.muted }]}
          />
        );
      default:
        return <DiffLine diff={diff} row={row} highlighters={highlighters} onPress={onLinePress} />;
    }
  }

  return (
    <>
      <DiffSummary change={change} diff={diff} ignoresWhitespace={ignoresWhitespace} />
      {isTruncated && <Notice tone="warning" message={t('diff.truncated')} isFullWidth />}
      {note && (
        <Notice
          tone={note === 'timedOut' ? 'warning' : 'primary'}
          message={t(`diff.notes.${note}`, {
            from: oldVersion.lineEnding,
            to: newVersion.lineEnding,
          })}
          isFullWidth
        />
      )}
      <CodeViewer
        testID="diff-lines"
        rows={rows}
        renderRow={renderRow}
        maxLineNumber={Math.max(oldVersion.lines.length, newVersion.lines.length)}
        isWrapped={isWrapped}
        initialRowIndex={initialLine && findRowIndex(rows, initialLine)}
        header={header}
      />
    </>
  );
}

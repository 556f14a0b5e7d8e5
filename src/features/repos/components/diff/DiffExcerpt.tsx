import { StyleSheet, View } from 'react-native';
import { CodeSkeleton, CodeSurface } from '../../../../shared/code';
import { spacing } from '../../../../shared/theme';
import { useChangeContentQuery } from '../../hooks/useChangeContentQuery';
import { useFileDiff } from '../../hooks/useFileDiff';
import { buildDiffRows } from '../../model/diff/buildDiffRows';
import { findRowIndex, isLineRow, type DiffPosition } from '../../model/diff/diffRow';
import type { FileChange } from '../../model/fileChange';
import type { RepositoryReference } from '../../model/repository';
import { DiffLine } from './DiffLine';

const EXCERPT_LINE_COUNT = 4;

interface ExcerptLinesProps {
  path: string;
  oldText: string;
  newText: string;
  position: DiffPosition;
}

function ExcerptLines({ path, oldText, newText, position }: ExcerptLinesProps) {
  const { diff, highlighters } = useFileDiff(path, oldText, newText);
  const lineRows = buildDiffRows(diff, { annotatedLines: [position] }).rows.filter(isLineRow);
  const rows = lineRows.slice(0, findRowIndex(lineRows, position) + 1).slice(-EXCERPT_LINE_COUNT);
  const maxLineNumber = Math.max(...rows.flatMap(row => [row.oldLine ?? 0, row.newLine ?? 0]));

  return (
    rows.length > 0 && (
      <CodeSurface maxLineNumber={maxLineNumber} isWrapped={false}>
        <View style={styles.lines}>
          {rows.map((row, index) => (
            <DiffLine key={index} diff={diff} row={row} highlighters={highlighters} />
          ))}
        </View>
      </CodeSurface>
    )
  );
}

interface DiffExcerptProps extends RepositoryReference {
  change: FileChange;
  position: DiffPosition;
}

/** The last few lines of a diff up to `position`. It renders nothing when they are unavailable. */
export function DiffExcerpt({ project, repository, change, position }: DiffExcerptProps) {
  const { currentData, isFetching } = useChangeContentQuery({ project, repository }, change);
  const [oldContent, newContent] = currentData ?? [];

  if (oldContent?.kind === 'text' && newContent?.kind === 'text') {
    return (
      <ExcerptLines
        path={change.path}
        oldText={oldContent.text}
        newText={newContent.text}
        position={position}
      />
    );
  }
  return isFetching && <CodeSkeleton lineCount={EXCERPT_LINE_COUNT} />;
}

const styles = StyleSheet.create({
  lines: { paddingVertical: spacing.sm },
});

import { StyleSheet } from 'react-native';
import { ChunkedList, type ChunkedListProps } from './ChunkedList';
import { CodeSurface, type CodeSurfaceProps } from './CodeSurface';

type CodeViewerProps<Row> = ChunkedListProps<Row> &
  Pick<CodeSurfaceProps, 'maxLineNumber' | 'isWrapped'>;

/**
 * The virtualized viewer for logs, files and diffs. `renderRow` returns a `CodeLine` or a
 * `ViewportRow`, and runs only for rows near the viewport.
 */
export function CodeViewer<Row>({ maxLineNumber, isWrapped, ...listProps }: CodeViewerProps<Row>) {
  return (
    <CodeSurface maxLineNumber={maxLineNumber} isWrapped={isWrapped} style={styles.surface}>
      <ChunkedList {...listProps} />
    </CodeSurface>
  );
}

const styles = StyleSheet.create({
  surface: { flexGrow: 1, flexBasis: 0 },
});

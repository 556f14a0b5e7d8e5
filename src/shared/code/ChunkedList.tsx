import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  Fragment,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import { spacing, typography } from '../theme';
import { COMMENT_LIST_DRAW_DISTANCE_DP, useBottomInset } from '../ui';
import { createChunks, getAnchorChunkIndex, type Chunk } from './chunks';
import { ViewportRow } from './ViewportRow';

/** Keeps a few lines of context above the row that is scrolled to. */
const SCROLL_PARAMS = { viewOffset: -5 * typography.code.lineHeight };

export interface CodeViewerHandle {
  /** `rowIndex` refers to the next render's rows, so the same handler can also change `rows`. */
  scrollToRow: (rowIndex: number) => void;
}

export interface ChunkedListProps<Row> {
  ref?: Ref<CodeViewerHandle>;
  rows: readonly Row[];
  /** Rows are recycled, so the returned element must keep no state of its own. */
  renderRow: (row: Row, rowIndex: number) => ReactNode;
  initialRowIndex?: number;
  /** Scrolls with the rows, at the viewport's width. */
  header?: ReactNode;
  testID?: string;
}

export function ChunkedList<Row>(props: ChunkedListProps<Row>) {
  const { ref, rows, renderRow, initialRowIndex = 0, header, testID } = props;
  const paddingBottom = spacing.sm + useBottomInset();
  const listRef = useRef<FlashListRef<Chunk>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  // An object, so that a second request for the same row scrolls again.
  const [anchor, setAnchor] = useState(initialRowIndex > 0 ? { rowIndex: initialRowIndex } : null);

  useImperativeHandle(ref, () => ({
    scrollToRow: rowIndex => setAnchor({ rowIndex: Math.max(rowIndex, 0) }),
  }));

  useEffect(() => {
    if (anchor && isLoaded) {
      const index = getAnchorChunkIndex(anchor.rowIndex);
      void listRef.current?.scrollToIndex({ index, animated: false, ...SCROLL_PARAMS });
    }
  }, [anchor, isLoaded]);

  return (
    <FlashList
      ref={listRef}
      testID={testID}
      data={createChunks(rows.length, anchor?.rowIndex ?? 0)}
      keyExtractor={(_chunk, chunkIndex) => String(chunkIndex)}
      drawDistance={COMMENT_LIST_DRAW_DISTANCE_DP}
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<ViewportRow>{header}</ViewportRow>}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={{ paddingBottom }}
      onLoad={() => setIsLoaded(true)}
      renderItem={({ item: { startIndex, endIndex } }) => (
        <>
          {rows.slice(startIndex, endIndex).map((row, offset) => (
            <Fragment key={offset}>{renderRow(row, startIndex + offset)}</Fragment>
          ))}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});

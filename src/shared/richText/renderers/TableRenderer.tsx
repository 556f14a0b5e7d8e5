import {
  TNodeChildrenRenderer,
  type CustomRendererProps,
  type TBlock,
  type TNode,
} from '@native-html/render';
import { DomUtils } from 'htmlparser2';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { defineStyles, radii, spacing } from '../../theme';
import { computeTableLayout, type TableCell } from '../tableLayout';

function findRows(node: TNode): TNode[] {
  return node.tagName === 'tr' ? [node] : node.children.flatMap(findRows);
}

function getCells(row: TNode): TableCell<TNode>[] {
  return row.children
    .filter(node => node.tagName === 'td' || node.tagName === 'th')
    .map(node => ({
      content: node,
      textLength: node.domNode ? DomUtils.textContent(node.domNode).trim().length : 0,
      columnSpan: Number(node.attributes.colspan) || 1,
      rowSpan: Number(node.attributes.rowspan) || 1,
    }));
}

/** A table fills the available width, and scrolls sideways when its columns need more. */
export function TableRenderer({ tnode, style }: CustomRendererProps<TBlock>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const rows = computeTableLayout(findRows(tnode).map(getCells));
  // `normalizeDocument` has renamed `caption` to `div`.
  const caption = tnode.children.find(node => node.tagName === 'div');

  return (
    <View style={style}>
      {caption && <TNodeChildrenRenderer tnode={caption} />}
      <ScrollView
        horizontal
        persistentScrollbar
        style={styles.frame}
        contentContainerStyle={styles.grid}
      >
        <View style={styles.grid}>
          {rows.map((slots, rowIndex) => (
            <View key={rowIndex} style={[styles.row, rowIndex > 0 && styles.dividedRow]}>
              {slots.map(({ content, widthDp }, slotIndex) => (
                <View
                  key={slotIndex}
                  style={[
                    { width: widthDp * fontScale, flexGrow: widthDp },
                    content?.tagName === 'th' && styles.headerCell,
                  ]}
                >
                  <View style={styles.cellContent}>
                    {content && <TNodeChildrenRenderer tnode={content} />}
                  </View>
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  frame: { borderRadius: radii.sm, borderWidth: 1, borderColor: colors.outline },
  grid: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  dividedRow: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.outline },
  headerCell: { backgroundColor: colors.surfaceVariant },
  cellContent: { paddingHorizontal: spacing.ms, paddingVertical: spacing.sm },
}));

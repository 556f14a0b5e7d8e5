import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { defineStyles, radii } from '../../../shared/theme';
import { useBoardDragContext } from '../hooks/useBoardDrag';
import { useBoardLabels } from '../hooks/useBoardLabels';
import type { BoardColumn } from '../model/board';
import { getTargetIndex } from '../model/boardLayout';

const HIGHLIGHT_TIMING = { duration: 120 };

interface ColumnFrameProps {
  column: BoardColumn;
  columnIndex: number;
  children: ReactNode;
}

/** The panel behind a column's cards. It is highlighted while a card is held over it. */
export function ColumnFrame({ column, columnIndex, children }: ColumnFrameProps) {
  const styles = useStyles();
  const { getColumnLabel } = useBoardLabels();
  const { layout, pointer, scrollOffset } = useBoardDragContext();
  const isTarget = useDerivedValue(
    () => getTargetIndex(pointer.get(), scrollOffset.get(), layout) === columnIndex,
  );
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isTarget.get() ? 1 : 0, HIGHLIGHT_TIMING),
  }));

  return (
    <View testID={`board-column-${getColumnLabel(column)}`} style={{ width: layout.columnWidth }}>
      <View style={[StyleSheet.absoluteFill, styles.panel]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.highlight, highlightStyle]} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  panel: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  highlight: {
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  // Keeps scrolled cards off the bottom border.
  content: { flex: 1, marginBottom: 2 },
}));

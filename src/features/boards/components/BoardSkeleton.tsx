import { View } from 'react-native';
import { defineStyles, radii, spacing } from '../../../shared/theme';
import { Panel, Skeleton, SkeletonBlock } from '../../../shared/ui';
import { useBoardLayout } from '../hooks/useBoardLayout';
import { BOARD_PADDING_DP, CARD_INSET_DP, COLUMN_GAP_DP } from '../model/boardLayout';

const TITLE_WIDTHS_BY_COLUMN = [
  ['88%', '64%', '78%', '56%'],
  ['70%', '84%', '60%'],
  ['80%', '66%'],
] as const;

export function BoardSkeleton() {
  const styles = useStyles();
  const { columnWidth } = useBoardLayout(TITLE_WIDTHS_BY_COLUMN.length);

  return (
    <View style={styles.board}>
      <Skeleton style={styles.columns}>
        {TITLE_WIDTHS_BY_COLUMN.map((titleWidths, columnIndex) => (
          <View key={columnIndex} style={[styles.column, { width: columnWidth }]}>
            <View style={styles.header}>
              <SkeletonBlock width={96} height={14} />
            </View>
            {titleWidths.map(titleWidth => (
              <Panel key={titleWidth}>
                <SkeletonBlock width={64} />
                <SkeletonBlock width={titleWidth} height={16} />
                <SkeletonBlock width={120} height={22} borderRadius={radii.full} />
              </Panel>
            ))}
          </View>
        ))}
      </Skeleton>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  board: { flex: 1, backgroundColor: colors.surface },
  columns: { flex: 1, flexDirection: 'row', gap: COLUMN_GAP_DP, padding: BOARD_PADDING_DP },
  column: {
    gap: spacing.sm,
    overflow: 'hidden',
    padding: CARD_INSET_DP,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  header: { paddingHorizontal: spacing.xxs, paddingVertical: spacing.xs },
}));

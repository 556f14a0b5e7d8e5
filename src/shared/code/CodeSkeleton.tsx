import { View } from 'react-native';
import { defineStyles, radii, spacing, typography } from '../theme';
import { Skeleton } from '../ui';
import { codeColors } from './palette';

const LINE_WIDTH_PERCENTAGES = [62, 74, 40, 0, 55, 82, 68, 77, 34, 12, 0, 58, 71, 46, 80, 28];

/** Placeholders in the shape of `CodeLine`. */
export function CodeSkeleton({ lineCount }: { lineCount?: number }) {
  const styles = useStyles();

  return (
    <View style={styles.surface}>
      <Skeleton style={styles.lines}>
        {LINE_WIDTH_PERCENTAGES.slice(0, lineCount).map((percentage, index) => (
          <View key={index} style={styles.line}>
            <View style={[styles.block, styles.gutter]} />
            <View style={[styles.block, { width: `${percentage}%` }]} />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  surface: { flexGrow: 1, backgroundColor: colors.codeBackground },
  lines: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  line: {
    height: typography.code.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  block: { height: 10, borderRadius: radii.sm, opacity: 0.25, backgroundColor: codeColors.muted },
  gutter: { width: 16 },
}));

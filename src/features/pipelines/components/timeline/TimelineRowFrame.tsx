import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, MIN_TOUCH_TARGET_DP, radii, spacing } from '../../../../shared/theme';
import { Touchable } from '../../../../shared/ui';

const RAIL_COLUMN_WIDTH_DP = 22;

export interface RowPosition {
  depth: number;
  isFirst: boolean;
  isLast: boolean;
}

interface TimelineRowFrameProps extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  position: RowPosition;
  icon: ReactNode;
  children: ReactNode;
}

/** One row's slice of the timeline's panel and rail. The rows are separate items of a list. */
export function TimelineRowFrame({
  position,
  icon,
  children,
  ...touchableProps
}: TimelineRowFrameProps) {
  const styles = useStyles();
  const { depth, isFirst, isLast } = position;

  return (
    <View
      testID="timeline-row"
      style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}
    >
      <Touchable feedback="highlight" isDimmed={false} style={styles.row} {...touchableProps}>
        <View style={styles.railColumn}>
          <View style={[styles.rail, isFirst && styles.hiddenRail]} />
          {depth === 0 && icon}
          <View style={[styles.rail, isLast && styles.hiddenRail]} />
        </View>
        {depth > 0 && (
          <View style={{ marginLeft: (depth - 1) * RAIL_COLUMN_WIDTH_DP }}>{icon}</View>
        )}
        {children}
      </Touchable>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  frame: {
    // Includes both borders. Rows whose heights differ by only 1 dp leave gaps in a FlashList.
    minHeight: MIN_TOUCH_TARGET_DP + 2,
    marginHorizontal: spacing.lg,
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstFrame: { borderTopWidth: 1, borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  lastFrame: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  railColumn: { width: RAIL_COLUMN_WIDTH_DP, alignSelf: 'stretch', alignItems: 'center' },
  rail: { flex: 1, width: 2, backgroundColor: colors.outline },
  hiddenRail: { opacity: 0 },
}));

import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { defineStyles, spacing, type ColorName, type TextVariant } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const MAX_LINE_COUNT = 2;

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  caption?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines below the title and the caption. */
  children?: ReactNode;
}

/** A row of a list or a `RowGroup`. Its container draws the dividers. */
export function ListRow({
  title,
  titleVariant = 'rowTitle',
  titleColor,
  caption,
  leading,
  trailing,
  children,
  style,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  // Larger text fits fewer words on a line.
  const lineCount = Math.ceil(MAX_LINE_COUNT * useWindowDimensions().fontScale);
  const content = (
    <>
      {leading ? <View style={!!children && styles.topAligned}>{leading}</View> : null}
      <View style={styles.lines}>
        <Text variant={titleVariant} color={titleColor} numberOfLines={lineCount}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="mutedText" numberOfLines={lineCount}>
            {caption}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!props.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable feedback="highlight" style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  topAligned: { alignSelf: 'flex-start' },
  lines: { flex: 1, gap: 3 },
}));

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { defineStyles, spacing, useTheme } from '../../shared/theme';
import { Text, Touchable } from '../../shared/ui';

/** Sizes each tab to its label, so that all five labels fit at 320 dp. */
export function ProjectTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'mutedText';

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            style={styles.tab}
            onPress={() => navigation.navigate(route.name)}
          >
            {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 24 })}
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xxs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { minWidth: 54, fontSize: 11, lineHeight: 14, textAlign: 'center' },
}));

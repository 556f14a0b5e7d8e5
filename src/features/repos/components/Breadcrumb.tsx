import separatorIcon from '@iconify-icons/material-symbols/chevron-right-rounded';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { defineStyles, MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/theme';
import { Icon, Text, Touchable } from '../../../shared/ui';
import { getPathSegments, joinPathSegments } from '../model/paths';
import type { PathReference } from '../model/repository';

export function Breadcrumb({ reference }: { reference: PathReference }) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const segments = getPathSegments(reference.path);
  const ancestorNames = [reference.repository, ...segments.slice(0, -1)];

  /** Returns to the directory's own screen if the stack has one, so that Back keeps going up. */
  function openAncestor(depth: number) {
    const params = { ...reference, path: joinPathSegments(segments.slice(0, depth)) };
    const popCount = navigation
      .getState()
      .routes.toReversed()
      .findIndex(route => route.name === 'Repository' && shallowEqual(route.params, params));
    if (popCount > 0) {
      navigation.pop(popCount);
    } else {
      navigation.setParams(params);
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {ancestorNames.map((name, depth) => (
        <Touchable key={depth} style={styles.ancestor} onPress={() => openAncestor(depth)}>
          <Text variant="label" color="primary">
            {name}
          </Text>
          <Icon source={separatorIcon} size={16} />
        </Touchable>
      ))}
      <Text role="heading" variant="label">
        {segments.at(-1)}
      </Text>
    </ScrollView>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
  content: { alignItems: 'center', paddingHorizontal: spacing.lg },
  ancestor: {
    minWidth: MIN_TOUCH_TARGET_DP,
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingRight: spacing.xxs,
  },
}));

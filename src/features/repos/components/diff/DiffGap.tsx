import expandIcon from '@iconify-icons/material-symbols/unfold-more-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { codeColors, lineTints, ViewportRow } from '../../../../shared/code';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../../shared/theme';
import { Icon, Text, Touchable } from '../../../../shared/ui';
import type { LineRange } from '../../model/diff/diffRow';

interface DiffGapProps {
  gap: LineRange;
  onExpand: (gap: LineRange) => void;
}

export function DiffGap({ gap, onExpand }: DiffGapProps) {
  const { t } = useTranslation('repos');

  return (
    <ViewportRow>
      <Touchable aria-expanded={false} style={styles.target} onPress={() => onExpand(gap)}>
        <View style={styles.band}>
          <Icon source={expandIcon} size={18} fill={codeColors.blue} />
          <Text variant="caption" style={styles.label}>
            {t('diff.unchangedLines', { count: gap.end - gap.start })}
          </Text>
        </View>
      </Touchable>
    </ViewportRow>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET_DP, justifyContent: 'center' },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: lineTints.header,
  },
  label: { color: codeColors.blue },
});

import uncheckedIcon from '@iconify-icons/material-symbols/check-box-outline-blank';
import checkedIcon from '@iconify-icons/material-symbols/check-box-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../../shared/theme';
import { Icon, Text, Touchable } from '../../../../shared/ui';
import type { FileChange } from '../../../repos';
import { useViewedFiles } from '../../hooks/useViewedFiles';

interface ViewedCheckboxProps {
  pullRequestId: number;
  change: FileChange;
  hasLabel?: boolean;
}

export function ViewedCheckbox({ pullRequestId, change, hasLabel }: ViewedCheckboxProps) {
  const { t } = useTranslation('pullRequests');
  const { isViewed, toggleViewed } = useViewedFiles(pullRequestId);
  const isChecked = isViewed(change);

  return (
    <Touchable
      role="checkbox"
      aria-label={t('files.viewedFile', { path: change.path })}
      aria-checked={isChecked}
      style={styles.checkbox}
      onPress={() => toggleViewed(change)}
    >
      <Icon
        source={isChecked ? checkedIcon : uncheckedIcon}
        size={22}
        color={isChecked ? 'primary' : 'mutedText'}
      />
      {hasLabel && <Text variant="label">{t('files.viewed')}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});

import chevronIcon from '@iconify-icons/material-symbols/keyboard-arrow-down-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/theme';
import { HeaderTitle, Icon, Touchable } from '../../../shared/ui';
import { useActiveAccount } from '../accountsSlice';

/**
 * The header title that opens `SwitcherSheet`. The screen renders the sheet, because Android
 * dismisses a modal inside the native header whenever the header updates.
 */
export function OrganizationSwitcher({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('accounts');
  const title = useActiveAccount()?.activeOrg ?? t('picker.title');

  return (
    <Touchable
      aria-label={t('switcher.title')}
      aria-valuetext={title}
      style={styles.button}
      onPress={onPress}
    >
      <HeaderTitle title={title} />
      <Icon source={chevronIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.sm,
  },
});

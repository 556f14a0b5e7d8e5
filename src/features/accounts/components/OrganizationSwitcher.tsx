import chevronIcon from '@iconify-icons/material-symbols/keyboard-arrow-down-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../../shared/hooks';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/theme';
import { HeaderTitle, Icon, Sheet, Touchable } from '../../../shared/ui';
import { useActiveAccount } from '../accountsSlice';
import { SwitcherList } from './SwitcherList';

/** A header title that opens every stored account and its organizations. */
export function OrganizationSwitcher() {
  const { t } = useTranslation('accounts');
  const sheet = useDisclosure();
  const title = useActiveAccount()?.activeOrg ?? t('picker.title');

  return (
    <>
      <Touchable
        aria-label={t('switcher.title')}
        aria-valuetext={title}
        style={styles.button}
        onPress={sheet.open}
      >
        <HeaderTitle title={title} />
        <Icon source={chevronIcon} />
      </Touchable>
      {sheet.isOpen && (
        <Sheet title={t('switcher.title')} onClose={sheet.close}>
          <SwitcherList />
        </Sheet>
      )}
    </>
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

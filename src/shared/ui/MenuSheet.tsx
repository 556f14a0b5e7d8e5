import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../device';
import { Icon, type IconSource } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, SheetBody, useCloseSheet, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  caption?: string;
  icon: IconSource;
  isDestructive?: boolean;
  /** Disables the action offline. */
  isMutation?: boolean;
  disabled?: boolean;
  /** Called after the sheet has closed, so it can open a picker or another sheet. */
  onPress: () => void;
}

export function MenuRow({ action }: { action: MenuAction }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const isBlockedOffline = useIsOffline() && action.isMutation;

  return (
    <ListRow
      aria-label={action.label}
      title={action.label}
      titleVariant="body"
      titleColor={action.isDestructive ? 'error' : 'text'}
      caption={isBlockedOffline ? t('offline') : action.caption}
      leading={
        <Icon source={action.icon} size={22} color={action.isDestructive ? 'error' : 'mutedText'} />
      }
      disabled={isBlockedOffline || action.disabled}
      onPress={() => closeSheet(action.onPress)}
    />
  );
}

export function MenuSheet({ actions, ...sheetProps }: SheetProps & { actions: MenuAction[] }) {
  return (
    <Sheet {...sheetProps}>
      <SheetBody isFullWidth>
        {actions.map((action, index) => (
          <MenuRow key={index} action={action} />
        ))}
      </SheetBody>
    </Sheet>
  );
}

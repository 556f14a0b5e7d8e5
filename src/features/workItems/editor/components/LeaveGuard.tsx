import discardIcon from '@iconify-icons/material-symbols/delete-outline-rounded';
import draftIcon from '@iconify-icons/material-symbols/draft-outline-rounded';
import editIcon from '@iconify-icons/material-symbols/edit-outline-rounded';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { MenuSheet } from '../../../../shared/ui';

interface LeaveGuardProps {
  hasChanges: boolean;
  onDiscard: () => void;
}

/** Asks what to do with unsaved changes before Cancel, Back or a swipe closes the screen. */
export function LeaveGuard({ hasChanges, onDiscard }: LeaveGuardProps) {
  const { t } = useTranslation('workItems');
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) {
    return null;
  }
  const handleStay = () => setBlockedAction(undefined);
  const handleLeave = () => navigation.dispatch(blockedAction);
  const handleDiscard = () => {
    onDiscard();
    handleLeave();
  };

  return (
    <MenuSheet
      title={t('editor.leave.title')}
      actions={[
        { label: t('editor.leave.keepEditing'), icon: editIcon, onPress: handleStay },
        {
          label: t('editor.leave.keepDraft'),
          caption: t('editor.leave.keepDraftCaption'),
          icon: draftIcon,
          onPress: handleLeave,
        },
        {
          label: t('editor.leave.discard'),
          icon: discardIcon,
          isDestructive: true,
          onPress: handleDiscard,
        },
      ]}
      onClose={handleStay}
    />
  );
}

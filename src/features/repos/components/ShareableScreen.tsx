import moreIcon from '@iconify-icons/material-symbols/more-horiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiPath } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks';
import { IconButton, MenuSheet, Screen, type MenuAction } from '../../../shared/ui';
import { useShareActions } from '../../../shared/ui/useShareActions';

interface ShareableScreenProps {
  title: string;
  subtitle?: string;
  webPath: ApiPath;
  /** Listed before the share actions. */
  actions?: MenuAction[];
  children: ReactNode;
}

/** A screen whose header menu shares the web page at `webPath`. */
export function ShareableScreen(props: ShareableScreenProps) {
  const { title, subtitle, webPath, actions = [], children } = props;
  const { t } = useTranslation();
  const menu = useDisclosure();
  const shareActions = useShareActions(webPath);

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      headerRight={<IconButton icon={moreIcon} label={t('moreActions')} onPress={menu.open} />}
    >
      {children}
      {menu.isOpen && (
        <MenuSheet title={title} actions={[...actions, ...shareActions]} onClose={menu.close} />
      )}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import type { ApiPath } from '../../../shared/api';
import { useDisclosure } from '../../../shared/hooks';
import { MenuSheet, MoreButton, Screen, type MenuAction } from '../../../shared/ui';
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
  const menu = useDisclosure();
  const shareActions = useShareActions(webPath);

  return (
    <Screen title={title} subtitle={subtitle} headerRight={<MoreButton onPress={menu.open} />}>
      {children}
      {menu.isOpen && (
        <MenuSheet title={title} actions={[...actions, ...shareActions]} onClose={menu.close} />
      )}
    </Screen>
  );
}

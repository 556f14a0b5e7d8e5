import type { ReactNode } from 'react';
import { LinkContext } from '../../shared/navigation/LinkContext';
import { useServices } from '../../shared/services';
import { showErrorToast } from '../../shared/ui';

const EXTERNAL_LINK_PATTERN = /^(?:https?:\/\/|mailto:)/i;

export function LinkProvider({ children }: { children: ReactNode }) {
  const { urlHandler } = useServices();

  function openLink(link: string) {
    if (EXTERNAL_LINK_PATTERN.test(link)) {
      urlHandler.openUrl(link).catch(showErrorToast);
    }
  }

  return <LinkContext value={openLink}>{children}</LinkContext>;
}

import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../../shared/services';
import { createRequiredContext } from '../../../shared/utils/createRequiredContext';

interface PendingLinkState {
  pendingLink: string | null;
  setPendingLink: (link: string | null) => void;
}

const [PendingLinkContext, usePendingLink] =
  createRequiredContext<PendingLinkState>('PendingLinkContext');
export { usePendingLink };

/** Holds a link until a signed-in navigator can open it: through a sign-in or an account switch. */
export function PendingLinkProvider({ children }: { children: ReactNode }) {
  const { urlHandler } = useServices();
  const [pendingLink, setPendingLink] = useState<string | null>(null);

  useEffect(() => {
    void urlHandler.getLaunchUrl().then(url => url && setPendingLink(url));
    return urlHandler.subscribe(setPendingLink);
  }, [urlHandler]);

  return (
    <PendingLinkContext value={{ pendingLink, setPendingLink }}>{children}</PendingLinkContext>
  );
}

import { StackActions, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useScope } from '../../../shared/api';
import { useAsyncAction } from '../../../shared/hooks';
import { LinkContext } from '../../../shared/navigation/LinkContext';
import { parseLink } from '../../../shared/navigation/parseLink';
import { useServices } from '../../../shared/services';
import { showErrorToast, showToast } from '../../../shared/ui';
import { useSwitchToOrganization } from '../../accounts';
import { resolveRoute } from '../api/resolveRoute';
import { usePendingLink } from './PendingLinkProvider';

const EXTERNAL_LINK_PATTERN = /^(?:https?:\/\/|mailto:)/i;
const APP_LINK_PATTERN = /^pipit:\/\/./i;

interface LinkProviderProps {
  /** Undefined until the navigator is ready. */
  navigator: { dispatch(action: NavigationAction): void } | undefined;
  children: ReactNode;
}

export function LinkProvider({ navigator, children }: LinkProviderProps) {
  const { t } = useTranslation(['links', 'common']);
  const { urlHandler } = useServices();
  const { client, organization } = useScope();
  const { pendingLink, setPendingLink } = usePendingLink();
  const switchToOrganization = useSwitchToOrganization();

  function openExternally(link: string) {
    urlHandler.openUrl(link).catch(showErrorToast);
  }

  function openInOrganization(link: string, otherOrganization: string) {
    if (switchToOrganization(otherOrganization)) {
      // The provider of the new scope opens it.
      return setPendingLink(link);
    }
    const action = { label: t('common:openInBrowser'), onPress: () => openExternally(link) };
    showToast({
      tone: 'warning',
      message: t('unknownOrganization', { organization: otherOrganization }),
      description: t('addAccountAdvice'),
      action: EXTERNAL_LINK_PATTERN.test(link) ? action : undefined,
    });
  }

  const { runAction: openLink, isPending } = useAsyncAction(async (text: string) => {
    const link = text.trim();
    const target = parseLink(link);

    if (target?.organization && target.organization !== organization.toLowerCase()) {
      openInOrganization(link, target.organization);
    } else if (target) {
      const { name, params } = await resolveRoute(client, target);
      navigator?.dispatch(StackActions.push(name, params));
    } else if (EXTERNAL_LINK_PATTERN.test(link)) {
      openExternally(link);
    } else if (APP_LINK_PATTERN.test(link)) {
      showToast({ tone: 'error', message: t('unsupported'), description: t('supportedLinks') });
    }
  }, showErrorToast);

  const consumePendingLink = useEffectEvent((link: string) => {
    setPendingLink(null);
    openLink(link);
  });

  useEffect(() => {
    if (pendingLink && navigator && !isPending) {
      consumePendingLink(pendingLink);
    }
  }, [pendingLink, navigator, isPending]);

  return <LinkContext value={openLink}>{children}</LinkContext>;
}

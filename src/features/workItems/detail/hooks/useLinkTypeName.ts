import { useTranslation } from 'react-i18next';
import type { Link } from '../model/links';

export function useLinkTypeName() {
  const { t } = useTranslation('workItemDetail');

  return function getLinkTypeName(link: Link): string {
    if (link.kind !== 'workItem') {
      return t(`links.types.${link.kind}`);
    }
    return link.linkType
      ? t(`links.types.${link.linkType}`)
      : (link.typeName ?? t('links.types.related'));
  };
}

import addLinkIcon from '@iconify-icons/material-symbols/add-link-rounded';
import expandIcon from '@iconify-icons/material-symbols/keyboard-arrow-down-rounded';
import linkIcon from '@iconify-icons/material-symbols/link-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure, useShowMore } from '../../../../shared/hooks';
import {
  ActionRow,
  Badge,
  InlineQueryError,
  ListSkeleton,
  RowGroup,
  Section,
} from '../../../../shared/ui';
import { WorkItemRow } from '../../components/WorkItemRow';
import type { LinkType } from '../../model/linkTypes';
import type { WorkItemDetail } from '../../model/workItem';
import { useListLinkedWorkItemsQuery } from '../api/linksApi';
import { useLinkTypeName } from '../hooks/useLinkTypeName';
import { getLinkedWorkItemIds, getLinkEntries, getLinkReference, type Link } from '../model/links';
import { ArtifactRow } from './ArtifactRow';
import { LinkTargetSheet } from './LinkTargetSheet';
import { LinkTypeSheet } from './LinkTypeSheet';
import { RemoveRelationAction, type RelationChoice } from './RemoveRelationAction';

const LINKS_PER_PAGE = 15;

export function LinksSection({ workItem }: { workItem: WorkItemDetail }) {
  const { t } = useTranslation('workItemDetail');
  const getLinkTypeName = useLinkTypeName();
  const typeSheet = useDisclosure();
  const [newLinkType, setNewLinkType] = useState<LinkType>();
  const entries = getLinkEntries(workItem.relations, workItem.project);
  const links = entries.map(({ link }) => link);
  const { visibleItems: visibleLinks, hiddenCount, showMore } = useShowMore(links, LINKS_PER_PAGE);
  const ids = getLinkedWorkItemIds(visibleLinks);
  const targetsQuery = useListLinkedWorkItemsQuery({ ids });
  // `data` keeps the known rows on screen while a changed list of ids loads.
  const { data: targets, isFetching } = targetsQuery;

  function findTarget(link: Link) {
    return targets?.find(({ id }) => link.kind === 'workItem' && id === link.workItemId);
  }

  const removalChoices: RelationChoice[] = entries.map(({ link, relation }) => ({
    relation,
    label: `${getLinkTypeName(link)} ${getLinkReference(link)}`,
    caption: findTarget(link)?.title,
    icon: linkIcon,
  }));

  function renderLink(link: Link, index: number) {
    if (link.kind !== 'workItem') {
      return <ArtifactRow key={index} link={link} />;
    }
    // A deleted or unreadable item is absent from `targets`.
    const target = findTarget(link);
    const badge = <Badge label={getLinkTypeName(link)} />;
    return target && <WorkItemRow key={index} workItem={target} trailing={badge} />;
  }

  return (
    <Section
      title={t('links.title')}
      trailing={
        <RemoveRelationAction workItem={workItem} section="links" choices={removalChoices} />
      }
    >
      <InlineQueryError query={targetsQuery} />
      <RowGroup>
        {!targets && isFetching && ids.length > 0 && <ListSkeleton rowCount={ids.length} />}
        {visibleLinks.map(renderLink)}
        {hiddenCount > 0 && (
          <ActionRow label={t('links.showMore')} icon={expandIcon} onPress={showMore} />
        )}
        <ActionRow label={t('links.add')} icon={addLinkIcon} onPress={typeSheet.open} />
      </RowGroup>
      {typeSheet.isOpen && (
        <LinkTypeSheet workItem={workItem} onSelect={setNewLinkType} onClose={typeSheet.close} />
      )}
      {newLinkType && (
        <LinkTargetSheet
          workItem={workItem}
          linkType={newLinkType}
          linkedIds={getLinkedWorkItemIds(links)}
          onClose={() => setNewLinkType(undefined)}
        />
      )}
    </Section>
  );
}

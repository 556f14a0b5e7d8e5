import commitIcon from '@iconify-icons/material-symbols/commit-rounded';
import branchIcon from '@iconify-icons/material-symbols/fork-right-rounded';
import pullRequestIcon from '@iconify-icons/material-symbols/graph-1';
import hyperlinkIcon from '@iconify-icons/material-symbols/link-rounded';
import runIcon from '@iconify-icons/material-symbols/rocket-launch-outline-rounded';
import { apiPath, getWebUrl, useScope } from '../../../../shared/api';
import { useOpenLink } from '../../../../shared/navigation/LinkContext';
import { useStackNavigation } from '../../../../shared/navigation/routes';
import { IconTile, ListRow } from '../../../../shared/ui';
import { useGetArtifactTitleQuery } from '../api/linksApi';
import { useLinkTypeName } from '../hooks/useLinkTypeName';
import { getLinkReference, type ArtifactLink } from '../model/links';

const ICON_BY_KIND = {
  pullRequest: pullRequestIcon,
  commit: commitIcon,
  branch: branchIcon,
  run: runIcon,
  hyperlink: hyperlinkIcon,
};

/** Shows the target's reference until its title loads, and also when the token may not read it. */
export function ArtifactRow({ link }: { link: ArtifactLink }) {
  const navigation = useStackNavigation();
  const openLink = useOpenLink();
  const { organization } = useScope();
  const getLinkTypeName = useLinkTypeName();
  const { currentData: targetTitle } = useGetArtifactTitleQuery(link);
  const title = link.kind === 'hyperlink' ? link.comment : targetTitle;
  const reference = getLinkReference(link);
  const typeName = getLinkTypeName(link);

  function handlePress() {
    switch (link.kind) {
      case 'pullRequest': {
        const { project, repository, pullRequestId } = link;
        return navigation.push('PullRequestDetail', { project, repository, pullRequestId });
      }
      case 'commit': {
        const { project, repository, commitId } = link;
        return navigation.push('CommitDetail', { project, repository, commitId });
      }
      case 'run':
        return navigation.push('RunDetail', { project: link.project, runId: link.runId });
      case 'branch': {
        const path = apiPath`/${link.project}/_git/${link.repository}?version=GB${link.branch}`;
        return openLink(getWebUrl(organization, path));
      }
      case 'hyperlink':
        return openLink(link.url);
    }
  }

  return (
    <ListRow
      aria-label={title || reference}
      accessibilityHint={typeName}
      title={title || reference}
      caption={title ? `${typeName} · ${reference}` : typeName}
      leading={<IconTile icon={ICON_BY_KIND[link.kind]} />}
      onPress={handlePress}
    />
  );
}

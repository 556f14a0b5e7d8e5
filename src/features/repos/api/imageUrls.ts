import { apiPath, getWebUrl } from '../../../shared/api';
import type { PathReference, RepositoryReference } from '../model/repository';

/** Without `resolveLfs`, an image stored in Git LFS downloads as its pointer file. */
const DOWNLOAD_QUERY = '%24format=octetstream&resolveLfs=true&api-version=7.1';

export function getBlobImageUrl(
  organization: string,
  reference: RepositoryReference,
  objectId: string,
) {
  const { project, repository } = reference;
  const blobPath = apiPath`/${project}/_apis/git/repositories/${repository}/blobs/${objectId}`;
  return `${getWebUrl(organization, blobPath)}?${DOWNLOAD_QUERY}`;
}

export function getItemImageUrl(organization: string, reference: PathReference) {
  const { project, repository, branch, path } = reference;
  const itemPath = apiPath`/${project}/_apis/git/repositories/${repository}/items?path=${path}&versionDescriptor.version=${branch}`;
  return `${getWebUrl(organization, itemPath)}&${DOWNLOAD_QUERY}`;
}

import { useTranslation } from 'react-i18next';
import { Notice, Section } from '../../../../shared/ui';
import type { FileChange } from '../../model/fileChange';
import type { RepositoryReference } from '../../model/repository';
import { BlobImage } from '../BlobImage';

interface ImageDiffProps {
  reference: RepositoryReference;
  change: FileChange;
}

export function ImageDiff({ reference, change }: ImageDiffProps) {
  const { t } = useTranslation('repos');
  const { oldObjectId, newObjectId } = change;
  const hasTwoVersions = oldObjectId && newObjectId && oldObjectId !== newObjectId;
  const versions = hasTwoVersions
    ? [
        { title: t('diff.before'), objectId: oldObjectId },
        { title: t('diff.after'), objectId: newObjectId },
      ]
    : [{ title: t('file.preview'), objectId: newObjectId ?? oldObjectId }];

  return (
    <>
      <Notice message={t('diff.binary')} />
      {versions.map(({ title, objectId }) =>
        objectId ? (
          <Section key={title} title={title}>
            <BlobImage reference={reference} objectId={objectId} label={title} />
          </Section>
        ) : null,
      )}
    </>
  );
}

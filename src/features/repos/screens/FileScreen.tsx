import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { QueryView, ScrollContent } from '../../../shared/ui';
import { BlobImage } from '../components/BlobImage';
import { FileContentView } from '../components/FileContentView';
import { ShareableScreen } from '../components/ShareableScreen';
import { SourceSkeleton } from '../components/SourceView';
import { useBlobQuery } from '../hooks/useBlobQuery';
import { useCopyAction } from '../hooks/useCopyAction';
import {
  formatDirectory,
  formatPath,
  getFileName,
  isImagePath,
  isMarkdownPath,
} from '../model/paths';
import { getItemWebPath } from '../model/webPaths';

/** Android's clipboard fails silently when its 1 MB transaction buffer overflows. */
const MAX_COPY_LENGTH = 200_000;

export function FileScreen({ route }: ScreenProps<'RepositoryFile'>) {
  const { t } = useTranslation('repos');
  const { objectId, ...reference } = route.params;
  const { branch, path } = reference;
  const fileName = getFileName(path);
  const isImage = isImagePath(path);
  const contentQuery = useBlobQuery(reference, isImage ? undefined : [objectId]);
  const content = contentQuery.currentData?.[0];

  const text = content?.kind === 'text' ? content.text : '';
  const copyPathAction = useCopyAction(t('file.copyPath'), formatPath(path));
  const copyContentsAction = {
    ...useCopyAction(t('file.copyContents'), text),
    ...(text.length > MAX_COPY_LENGTH && { disabled: true, caption: t('file.tooLargeToCopy') }),
  };
  const actions = text ? [copyContentsAction, copyPathAction] : [copyPathAction];

  return (
    <ShareableScreen
      title={fileName}
      subtitle={[branch, formatDirectory(path)].filter(Boolean).join(' · ')}
      webPath={getItemWebPath(reference)}
      actions={actions}
    >
      {isImage ? (
        <ScrollContent>
          <BlobImage reference={reference} objectId={objectId} label={fileName} />
        </ScrollContent>
      ) : (
        <QueryView
          query={contentQuery}
          data={content}
          skeleton={isMarkdownPath(path) ? undefined : <SourceSkeleton />}
        >
          {loadedContent => <FileContentView reference={reference} content={loadedContent} />}
        </QueryView>
      )}
    </ShareableScreen>
  );
}

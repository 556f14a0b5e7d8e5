import { useTranslation } from 'react-i18next';
import { useScope } from '../../../shared/api';
import { RichText } from '../../../shared/richText';
import { Notice } from '../../../shared/ui';
import { getItemImageUrl } from '../api/imageUrls';
import { useOpenRelativeLink } from '../hooks/useOpenRelativeLink';
import { resolveRelativePath } from '../model/paths';
import type { PathReference } from '../model/repository';

/** Rendered Markdown is not virtualized. The source view shows the whole of a longer file. */
const MAX_PREVIEW_LENGTH = 50_000;

interface MarkdownDocumentProps {
  reference: PathReference;
  text: string;
}

/** A Markdown file whose relative links and images resolve within its branch. */
export function MarkdownDocument({ reference, text }: MarkdownDocumentProps) {
  const { t } = useTranslation('repos');
  const { organization } = useScope();
  const openRelativeLink = useOpenRelativeLink(reference);

  return (
    <>
      <RichText
        content={text.slice(0, MAX_PREVIEW_LENGTH)}
        format="markdown"
        isReflowed
        resolveRelativeImage={src =>
          getItemImageUrl(organization, {
            ...reference,
            path: resolveRelativePath(reference.path, src),
          })
        }
        onRelativeLinkPress={openRelativeLink}
      />
      {text.length > MAX_PREVIEW_LENGTH && <Notice message={t('file.previewTruncated')} />}
    </>
  );
}

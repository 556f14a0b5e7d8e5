import binaryIcon from '@iconify-icons/material-symbols/deployed-code-outline-rounded';
import fileIcon from '@iconify-icons/material-symbols/draft-outline-rounded';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/hooks';
import { defineStyles } from '../../../shared/theme';
import { EmptyState, ScrollContent, Tabs } from '../../../shared/ui';
import { useShareActions } from '../../../shared/ui/useShareActions';
import { MAX_FILE_BYTES, type FileContent } from '../model/fileContent';
import { isMarkdownPath } from '../model/paths';
import type { PathReference } from '../model/repository';
import { getItemWebPath } from '../model/webPaths';
import { MarkdownDocument } from './MarkdownDocument';
import { SourceView } from './SourceView';

const TAB_NAMES = ['preview', 'source'] as const;

interface FileContentViewProps {
  reference: PathReference;
  content: FileContent;
}

export function FileContentView({ reference, content }: FileContentViewProps) {
  const { t } = useTranslation(['repos', 'common']);
  const styles = useStyles();
  const { formatFileSize } = useFormatters();
  const shareActions = useShareActions(getItemWebPath(reference));
  const isMarkdown = isMarkdownPath(reference.path);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>(
    isMarkdown ? 'preview' : 'source',
  );

  if (content.kind !== 'text') {
    return (
      <EmptyState
        icon={content.kind === 'binary' ? binaryIcon : fileIcon}
        message={t(`file.${content.kind}`, { maxSize: formatFileSize(MAX_FILE_BYTES) })}
        description={t('file.size', { size: formatFileSize(content.byteCount) })}
        action={shareActions.find(action => action.label === t('common:openInBrowser'))}
      />
    );
  }
  if (content.text === '') {
    return <EmptyState icon={fileIcon} message={t('file.empty')} />;
  }
  return (
    <>
      {isMarkdown && (
        <Tabs
          tabs={TAB_NAMES.map(value => ({ value, label: t(`file.${value}`) }))}
          value={tabName}
          onChange={setTabName}
        />
      )}
      {tabName === 'preview' ? (
        <ScrollContent style={styles.preview}>
          <MarkdownDocument reference={reference} text={content.text} />
        </ScrollContent>
      ) : (
        <SourceView path={reference.path} text={content.text} byteCount={content.byteCount} />
      )}
    </>
  );
}

const useStyles = defineStyles(colors => ({
  preview: { backgroundColor: colors.surface },
}));

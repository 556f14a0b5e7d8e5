import wrapIcon from '@iconify-icons/material-symbols/wrap-text-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CodeLine, CodeSkeleton, CodeViewer } from '../../../shared/code';
import { usePreference } from '../../../shared/device';
import { useFormatters } from '../../../shared/hooks';
import { Chip, SkeletonBlock, Text } from '../../../shared/ui';
import { useLineSpans } from '../hooks/useLineSpans';
import { splitLines } from '../model/fileContent';
import { createHighlighter, type Highlighter } from '../model/syntax/highlighter';
import { FileBar } from './FileBar';

function SourceLine({ highlighter, lineIndex }: { highlighter: Highlighter; lineIndex: number }) {
  const { spans } = useLineSpans(highlighter, lineIndex);
  return <CodeLine lineNumbers={[lineIndex + 1]} spans={spans} />;
}

interface SourceViewProps {
  path: string;
  text: string;
  byteCount: number;
}

export function SourceView({ path, text, byteCount }: SourceViewProps) {
  const { t } = useTranslation(['repos', 'code']);
  const { formatFileSize } = useFormatters();
  const [isWrapped = false, setIsWrapped] = usePreference<boolean>('file/isWrapped');
  const highlighter = createHighlighter(path, splitLines(text));
  const { lines } = highlighter;

  return (
    <>
      <FileBar>
        <Text variant="caption" color="mutedText" style={styles.facts}>
          {t('file.lineCount', { count: lines.length })} · {formatFileSize(byteCount)}
        </Text>
        <Chip
          label={t('code:wrapLines')}
          icon={wrapIcon}
          isActive={isWrapped}
          onPress={() => setIsWrapped(!isWrapped)}
        />
      </FileBar>
      <CodeViewer
        testID="source-lines"
        rows={lines}
        renderRow={(_line, lineIndex) => (
          <SourceLine highlighter={highlighter} lineIndex={lineIndex} />
        )}
        maxLineNumber={lines.length}
        isWrapped={isWrapped}
      />
    </>
  );
}

export function SourceSkeleton() {
  return (
    <>
      <FileBar>
        <SkeletonBlock width={96} />
      </FileBar>
      <CodeSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  facts: { flex: 1 },
});

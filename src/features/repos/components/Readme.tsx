import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../../shared/device';
import { spacing } from '../../../shared/theme';
import { InlineQueryError, Panel, PanelSkeleton, Section } from '../../../shared/ui';
import { useBlobQuery } from '../hooks/useBlobQuery';
import { getFileName } from '../model/paths';
import type { PathReference } from '../model/repository';
import { MarkdownDocument } from './MarkdownDocument';

interface ReadmeProps {
  reference: PathReference;
  objectId: string;
}

export function Readme({ reference, objectId }: ReadmeProps) {
  const contentQuery = useBlobQuery(reference, [objectId]);
  const isOffline = useIsOffline();
  const content = contentQuery.currentData?.[0];

  if (content ? content.kind !== 'text' : isOffline) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Section title={getFileName(reference.path)}>
        {content?.kind === 'text' && (
          <Panel style={styles.container}>
            <MarkdownDocument reference={reference} text={content.text} />
          </Panel>
        )}
        {!content && contentQuery.isFetching && <PanelSkeleton lineCount={5} />}
        {!content && <InlineQueryError query={contentQuery} />}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
});

import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../../shared/device';
import { radii, spacing } from '../../../shared/theme';
import { InlineQueryError, Panel, Section, Skeleton, SkeletonBlock } from '../../../shared/ui';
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
        {!content && contentQuery.isFetching && (
          <Skeleton>
            <SkeletonBlock height={160} borderRadius={radii.md} />
          </Skeleton>
        )}
        {!content && <InlineQueryError query={contentQuery} />}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
});

import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../shared/theme';
import { ScrollContent } from '../../../../shared/ui';
import { getPositionKey } from '../../model/diff/diffRow';
import type { FileChange } from '../../model/fileChange';
import { DiffSummary } from './DiffSummary';
import type { ReviewProps } from './reviewProps';

interface NonTextDiffLayoutProps {
  change: FileChange;
  review: ReviewProps;
  children: ReactNode;
}

/** Frames a change that shows no lines. A review's annotations follow `children`. */
export function NonTextDiffLayout({ change, review, children }: NonTextDiffLayoutProps) {
  const { header, annotatedLines = [], renderAnnotation } = review;
  const positionsByKey = new Map(annotatedLines.map(line => [getPositionKey(line), line]));

  return (
    <>
      <DiffSummary change={change} />
      <ScrollContent contentContainerStyle={styles.container}>
        {header}
        <View style={styles.content}>{children}</View>
        {[...positionsByKey].map(([key, position]) => (
          <Fragment key={key}>{renderAnnotation?.(position)}</Fragment>
        ))}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: 0, padding: 0 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});

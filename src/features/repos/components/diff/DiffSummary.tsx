import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Text } from '../../../../shared/ui';
import type { FileDiff } from '../../model/diff/fileDiff';
import type { FileChange } from '../../model/fileChange';
import { formatPath } from '../../model/paths';
import { CHANGE_APPEARANCE } from '../changeAppearance';
import { FileBar } from '../FileBar';

interface DiffSummaryProps {
  change: FileChange;
  diff?: FileDiff;
  ignoresWhitespace?: boolean;
}

export function DiffSummary({ change, diff, ignoresWhitespace }: DiffSummaryProps) {
  const { t } = useTranslation('repos');
  const { changeType, originalPath } = change;
  const notes = [
    originalPath && t('diff.renamedFrom', { path: formatPath(originalPath) }),
    ignoresWhitespace && t('diff.whitespaceHidden'),
  ];

  return (
    <FileBar>
      <Badge label={t(`changeType.${changeType}`)} tone={CHANGE_APPEARANCE[changeType].tone} />
      <Text variant="caption" color="mutedText" numberOfLines={2} style={styles.notes}>
        {notes.filter(Boolean).join(' · ')}
      </Text>
      {diff && (
        <>
          <Text
            variant="label"
            color="success"
            aria-label={t('diff.addedCount', { count: diff.addedCount })}
          >
            {t('diff.addedShort', { lineCount: diff.addedCount })}
          </Text>
          <Text
            variant="label"
            color="error"
            aria-label={t('diff.deletedCount', { count: diff.deletedCount })}
          >
            {t('diff.deletedShort', { lineCount: diff.deletedCount })}
          </Text>
        </>
      )}
    </FileBar>
  );
}

const styles = StyleSheet.create({
  notes: { flex: 1, minWidth: 0 },
});

import addIcon from '@iconify-icons/material-symbols/add-rounded';
import warningIcon from '@iconify-icons/material-symbols/warning-outline-rounded';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/theme';
import { Badge, IconButton, Text } from '../../../shared/ui';
import { useBoardLabels } from '../hooks/useBoardLabels';
import type { ColumnContent } from '../model/columnContent';

interface ColumnHeaderProps {
  content: ColumnContent;
  onAddCard?: () => void;
}

function LimitBadge({ cardCount, itemLimit }: { cardCount: number; itemLimit: number }) {
  const { t } = useTranslation('boards');
  const isOverLimit = cardCount > itemLimit;
  const label = t('limit', { cardCount, itemLimit });

  return (
    <View style={styles.limit}>
      {isOverLimit ? (
        <Badge tone="error" icon={warningIcon} label={label} />
      ) : (
        <Text variant="caption" color="mutedText">
          {label}
        </Text>
      )}
    </View>
  );
}

export function ColumnHeader({ content, onAddCard }: ColumnHeaderProps) {
  const { t } = useTranslation('boards');
  const { getColumnLabel } = useBoardLabels();
  const { column, visibleCount, totalCount, isTruncated } = content;

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Text role="heading" variant="rowTitle" numberOfLines={2} style={styles.name}>
          {getColumnLabel(column)}
        </Text>
        <Badge label={isTruncated ? `${visibleCount}+` : String(visibleCount)} />
      </View>
      {column.itemLimit !== undefined && (
        <LimitBadge cardCount={totalCount} itemLimit={column.itemLimit} />
      )}
      {onAddCard && (
        <IconButton icon={addIcon} label={t('addCard')} color="primary" onPress={onAddCard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET_DP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.sm,
  },
  name: { flexShrink: 1 },
  limit: { paddingRight: spacing.sm },
});

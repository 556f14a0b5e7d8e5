import laneIcon from '@iconify-icons/material-symbols/table-rows-outline-rounded';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, radii, spacing } from '../../../shared/theme';
import { Icon, NO_SCROLL_ANCHORING, Text, useRefreshControl } from '../../../shared/ui';
import type { WorkItem } from '../../workItems';
import { useBoardLabels } from '../hooks/useBoardLabels';
import type { Lane } from '../model/board';
import { CARD_INSET_DP } from '../model/boardLayout';
import type { ColumnContent } from '../model/columnContent';
import { DraggableCard } from './DraggableCard';

interface CardListProps {
  content: ColumnContent;
  columnIndex: number;
  effortField?: string;
  onOpenMenu: (card: WorkItem) => void;
  onRefresh: () => unknown;
}

function LaneHeading({ lane, cardCount }: { lane: Lane; cardCount: number }) {
  const styles = useStyles();
  const { getLaneLabel } = useBoardLabels();

  return (
    <View style={styles.laneHeading}>
      <Icon source={laneIcon} size={14} />
      <Text role="heading" variant="caption" color="mutedText" style={styles.laneName}>
        {getLaneLabel(lane)}
      </Text>
      <Text variant="caption" color="mutedText">
        {cardCount}
      </Text>
    </View>
  );
}

function ColumnNote({ message }: { message: string }) {
  const styles = useStyles();

  return (
    <View style={styles.note}>
      <Text variant="bodySmall" color="mutedText" style={styles.noteText}>
        {message}
      </Text>
    </View>
  );
}

export function CardList({ content, onRefresh, ...cardProps }: CardListProps) {
  const { t } = useTranslation('boards');
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlashList
      data={content.rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      showsVerticalScrollIndicator={false}
      ListEmptyComponent={<ColumnNote message={t('emptyColumn')} />}
      ListFooterComponent={content.isTruncated ? <ColumnNote message={t('truncated')} /> : null}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.kind === 'lane' ? (
            <LaneHeading lane={row.lane} cardCount={row.cardCount} />
          ) : (
            <DraggableCard card={row.card} {...cardProps} />
          )}
        </View>
      )}
    />
  );
}

const useStyles = defineStyles(colors => ({
  row: { paddingHorizontal: CARD_INSET_DP, paddingBottom: spacing.sm },
  laneHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xxs,
  },
  laneName: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
  note: {
    marginHorizontal: CARD_INSET_DP,
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  noteText: { textAlign: 'center' },
}));

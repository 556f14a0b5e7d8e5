import moreIcon from '@iconify-icons/material-symbols/more-horiz';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { IconButton, Touchable } from '../../../shared/ui';
import type { WorkItem } from '../../workItems';
import { useBoardDragContext } from '../hooks/useBoardDrag';
import { useCardGesture } from '../hooks/useCardGesture';
import { CardContent } from './CardContent';

interface DraggableCardProps {
  card: WorkItem;
  columnIndex: number;
  effortField?: string;
  onOpenMenu: (card: WorkItem) => void;
}

export function DraggableCard({ card, columnIndex, effortField, onOpenMenu }: DraggableCardProps) {
  const { t } = useTranslation('sprints');
  const navigation = useStackNavigation();
  const { gesture, cardRef } = useCardGesture({ card, columnIndex });
  const isLifted = useBoardDragContext().source?.card.id === card.id;
  const { id, project, type, title, assignedTo } = card;

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View ref={cardRef} testID="board-card" style={isLifted && styles.lifted}>
        <Touchable
          aria-label={title}
          accessibilityHint={`${type} ${id}, ${assignedTo?.displayName ?? t('unassigned')}`}
          onPress={() => navigation.navigate('WorkItemDetail', { project, workItemId: id })}
        >
          <CardContent card={card} effortField={effortField} />
        </Touchable>
        <View style={styles.menuButton}>
          <IconButton
            icon={moreIcon}
            label={t('actions.open', { id })}
            color="mutedText"
            onPress={() => onOpenMenu(card)}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  lifted: { opacity: 0.35 },
  menuButton: { position: 'absolute', top: 0, right: 0 },
});

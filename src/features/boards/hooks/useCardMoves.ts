import { useState } from 'react';
import { showErrorToast } from '../../../shared/ui';
import type { SaveFields } from '../../sprints';
import { FIELD, type WorkItem } from '../../workItems';
import { applyMove, getMoveChanges, type Board, type CardMove } from '../model/board';

interface PendingMove {
  cardId: number;
  move: CardMove;
}

/**
 * Returns `savedBoard` with the pending moves applied. They are kept apart from the cache, so a
 * refresh cannot undo one, and a failure reverts only its own card.
 */
export function useCardMoves(savedBoard: Board, saveFields: SaveFields) {
  const [pendingMoves, setPendingMoves] = useState<PendingMove[]>([]);

  function moveCard(card: WorkItem, move: CardMove, onMoved?: () => void) {
    const pendingMove = { cardId: card.id, move };
    const { state, fields } = getMoveChanges(card, move, savedBoard.fields);

    setPendingMoves(current => [...current, pendingMove]);
    void saveFields(card, { ...fields, [FIELD.state]: state })
      .then(onMoved, error => showErrorToast(error, () => moveCard(card, move, onMoved)))
      .finally(() => setPendingMoves(current => current.filter(other => other !== pendingMove)));
  }

  const workItems = savedBoard.workItems.map(card =>
    pendingMoves
      .filter(({ cardId }) => cardId === card.id)
      .reduce((movedCard, { move }) => applyMove(movedCard, move, savedBoard.fields), card),
  );
  return { board: { ...savedBoard, workItems }, moveCard };
}

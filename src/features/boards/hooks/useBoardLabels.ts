import { useTranslation } from 'react-i18next';
import type { BoardColumn, Lane } from '../model/board';

export function useBoardLabels() {
  const { t } = useTranslation('boards');

  return {
    getColumnLabel: ({ name, half }: BoardColumn) => (half ? t(`halves.${half}`, { name }) : name),
    getLaneLabel: ({ name }: Lane) => name ?? t('defaultLane'),
  };
}

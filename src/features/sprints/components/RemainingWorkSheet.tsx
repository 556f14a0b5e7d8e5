import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, TextField, type SheetProps } from '../../../shared/ui';
import { FIELD, parseDecimal, type WorkItem } from '../../workItems';
import type { SaveFields } from '../hooks/useWorkItemSaves';

interface RemainingWorkSheetProps extends SheetProps {
  workItem: WorkItem;
  onSave: SaveFields;
}

export function RemainingWorkSheet({ workItem, onSave, ...sheetProps }: RemainingWorkSheetProps) {
  const { t } = useTranslation(['sprints', 'common']);
  const [text, setText] = useState(String(workItem.remainingWork ?? ''));
  const hours = parseDecimal(text);
  const isValid = hours === undefined ? text.trim() === '' : hours >= 0;

  return (
    <ConfirmSheet
      {...sheetProps}
      message={workItem.title}
      confirmLabel={t('common:save')}
      disabled={!isValid}
      onConfirm={() => onSave(workItem, { [FIELD.remainingWork]: hours ?? null })}
    >
      <TextField
        label={t('remainingWork.hours')}
        value={text}
        hint={t('remainingWork.hint')}
        error={isValid ? undefined : t('remainingWork.invalid')}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onChangeText={setText}
      />
    </ConfirmSheet>
  );
}
